import { recordSchema } from '@keto/core/records/schema';
import { MAX_PUSH_BYTES, MAX_RECORDS_PER_PULL, MAX_RECORDS_PER_PUSH } from '@keto/core/sync/limits';
import { pullReplySchema, pushReplySchema, statusSchema } from '@keto/core/sync/protocol';
import type { FastifyInstance } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Database } from '../database/open';
import { describeError, type Log } from '../log';
import { CURSOR_PATTERN } from './cursor';
import { purgeTombstones } from './purge';
import type { StorePush } from './push';
import { startSyncService } from './service';

const PURGE_EVERY_MS = 60 * 60 * 1000;

interface Options {
  database: Database;
  now: () => number;
  log: Log;
  storePush: StorePush | undefined;
}

// Documented as records, but checked one by one in the service: a bad one is refused alone.
const pushSchema = z.object({
  records: z
    .array(
      z.unknown().meta({ ...z.toJSONSchema(recordSchema, { target: 'openapi-3.0', io: 'input' }) }),
    )
    .meta({ maxItems: MAX_RECORDS_PER_PUSH }),
});

const pullQuerySchema = z.object({
  since: z.string().regex(CURSOR_PATTERN, 'Expected the cursor of an earlier pull').optional(),
  limit: z.coerce.number().int().min(1).max(MAX_RECORDS_PER_PULL).optional(),
});

function purgeRegularly(app: FastifyInstance, { database, now, log }: Options): void {
  let purging = Promise.resolve();
  function purge(): void {
    purging = purging
      .then(() => purgeTombstones(database.db, now()))
      .catch((error: unknown) => log(`Could not purge tombstones: ${describeError(error)}`));
  }
  purge();
  const timer = setInterval(purge, PURGE_EVERY_MS).unref();
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await purging;
  });
}

export const syncRoutes: FastifyPluginAsyncZod<Options> = async (app, options) => {
  const service = await startSyncService(options.database, options.now, options.storePush);
  purgeRegularly(app, options);

  app.post(
    '/push',
    {
      bodyLimit: MAX_PUSH_BYTES,
      schema: {
        summary: 'Merge records into the account',
        body: pushSchema,
        response: { 200: pushReplySchema },
      },
    },
    (request) => service.push(request.accountId, request.body.records),
  );

  app.get(
    '/pull',
    {
      schema: {
        summary: 'Get the records written since a cursor',
        querystring: pullQuerySchema,
        response: { 200: pullReplySchema },
      },
    },
    async ({ accountId, query }, reply) => {
      const json = await service.pull(accountId, query.since, query.limit);
      // Fastify sends a string as it is; the schema above describes what the string holds.
      return reply.type('application/json').send(json as never);
    },
  );

  app.get(
    '/status',
    { schema: { summary: 'Count the records in the account', response: { 200: statusSchema } } },
    (request) => service.status(request.accountId),
  );
};

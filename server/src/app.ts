import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { z } from 'zod';
import { createAccessTokens } from './accounts/access-tokens';
import { createAccounts } from './accounts/accounts';
import { bearerOf } from './accounts/credential';
import { refusal } from './accounts/refusals';
import { createResetMailer, type MailSettings } from './accounts/reset-mail';
import { accountRoutes } from './accounts/routes';
import type { Database } from './database/open';
import { ApiError } from './http/api-error';
import { handleErrors, sendRefusal } from './http/errors';
import { createLimiter, DEFAULT_LIMITS, type Limits } from './http/limits';
import { describeRoutes, serveOpenApi } from './http/openapi';
import { commonHeaders } from './http/security';
import { logToConsole, type Log } from './log';
import { serveFiles, type Folders } from './static/routes';
import { syncRoutes } from './sync/routes';
import type { WriterThread } from './sync/writer-thread';

const BODY_LIMIT_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

export interface AppOptions {
  database: Database;
  secret: string;
  /** Without it, pushes are stored on this thread. */
  writer?: WriterThread;
  /** Without them, only the API is served. */
  folders?: Folders;
  publicUrl?: string;
  mail?: MailSettings;
  /** How many proxies stand in front, or their addresses. */
  trustProxy?: number | string[];
  limits?: Partial<Limits>;
  logRequests?: boolean;
  log?: Log;
  now?: () => number;
}

/** The whole server, not yet listening. The caller closes the writer and the database after closing it. */
export async function createApp(options: AppOptions): Promise<FastifyInstance> {
  const { database, secret, trustProxy, log = logToConsole, now = Date.now } = options;
  const limits = { ...DEFAULT_LIMITS, ...options.limits };
  const accessTokens = createAccessTokens(database, secret, now);

  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: typeof trustProxy === 'number' ? (_address, hop) => hop < trustProxy : trustProxy,
    frameworkErrors: (_error, _request, reply) => {
      sendRefusal(reply, new ApiError(400, 'INVALID_REQUEST', 'This address is not well formed.'));
    },
  });
  app.setValidatorCompiler(validatorCompiler);
  // Response schemas describe and type the replies. Parsing each reply again would only slow pulls.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  // A form on another site can send text/plain, but not JSON.
  app.removeContentTypeParser('text/plain');
  handleErrors(app, log);

  const headers = commonHeaders(options.publicUrl);
  app.addHook('onRequest', (_request, reply, next) => {
    reply.headers(headers);
    next();
  });
  if (options.logRequests) {
    app.addHook('onResponse', ({ method, url }, { statusCode, elapsedTime }, next) => {
      // A query can hold a reset token.
      log(`${method} ${url.split('?')[0]} ${statusCode} ${Math.round(elapsedTime)} ms`);
      next();
    });
  }

  await app.register(rateLimit, { global: false });
  await serveOpenApi(app);

  app.get(
    '/health',
    {
      schema: {
        summary: 'Whether the server and its database answer',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await sql`select 1`.execute(database.db).catch(() => {
        throw new ApiError(503, 'NO_DATABASE', 'The database does not answer.');
      });
      return { status: 'ok' };
    },
  );

  await app.register(accountRoutes, {
    prefix: '/api/auth',
    accounts: createAccounts(database, secret),
    accessTokens,
    sendResetMail: options.mail && createResetMailer(options.mail),
    limits,
    log,
  });

  await app.register(async (scope) => {
    const limiter = createLimiter(
      scope,
      limits.syncRequestsPerAccount,
      (request) => request.accountId,
      'This account is syncing too often.',
    );
    describeRoutes(scope, { tags: ['Sync'], security: [{ accessToken: [] }] });
    scope.decorateRequest('accountId', '');
    scope.addHook('onRequest', async (request, reply) => {
      const accountId = await accessTokens.accountOf(bearerOf(request) ?? '');
      if (!accountId) throw refusal('UNAUTHORIZED');
      request.accountId = accountId;
      await limiter.spend(request, reply);
    });
    const storePush = options.writer?.storePush;
    await scope.register(syncRoutes, { prefix: '/api/sync', database, now, log, storePush });
  });

  if (options.folders) serveFiles(app, options.folders);
  return app;
}

import { availableParallelism } from 'node:os';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import { addressOf, createLimiter, type Limits } from '../http/limits';
import { isWrongPassword, refusal } from './refusals';

/** A hash takes a core and 32 MB. Sync and files keep the other cores and worker threads. */
const HASHES_AT_ONCE = availableParallelism() > 4 ? 2 : 1;
const MAX_WAITING = 100;

export interface PasswordGate {
  /** Runs work that hashes a password, when its turn comes. */
  hash<Result>(reply: FastifyReply, work: () => Promise<Result>): Promise<Result>;
  /** The same for work that tests the password of `email`, and counts a wrong one. */
  guess<Result>(reply: FastifyReply, email: string, work: () => Promise<Result>): Promise<Result>;
}

export function createPasswordGate(app: FastifyInstance, limits: Limits): PasswordGate {
  const queue = pLimit(HASHES_AT_ONCE);
  const guessedEmails = new WeakMap<FastifyRequest, string>();
  const tooMany = 'Too many wrong passwords.';
  const limiters = [
    createLimiter(app, limits.wrongPasswordsPerAddress, addressOf, tooMany),
    // Counted for each address, so that a stranger cannot lock the owner out.
    createLimiter(
      app,
      limits.wrongPasswordsPerAccount,
      (request) => `${addressOf(request)} ${guessedEmails.get(request)}`,
      tooMany,
    ),
  ];

  async function checkGuessesLeft(reply: FastifyReply): Promise<void> {
    for (const limiter of limiters) await limiter.check(reply.request, reply);
  }

  const gate: PasswordGate = {
    async hash(reply, work) {
      if (queue.pendingCount < MAX_WAITING) return queue(work);
      reply.header('retry-after', 60);
      throw refusal('BUSY');
    },

    async guess(reply, email, work) {
      guessedEmails.set(reply.request, email);
      await checkGuessesLeft(reply);
      return gate.hash(reply, async () => {
        // Guesses sent together have all passed the first check.
        await checkGuessesLeft(reply);
        try {
          return await work();
        } catch (error) {
          if (isWrongPassword(error)) {
            for (const limiter of limiters) await limiter.spend(reply.request, reply);
          }
          throw error;
        }
      });
    },
  };
  return gate;
}

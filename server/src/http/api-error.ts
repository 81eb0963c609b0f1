import { z } from 'zod';

/** A refusal whose message is fit to show in the app. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const errorSchema = z.object({ code: z.string(), message: z.string() });

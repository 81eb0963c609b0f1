/** A problem that the person running the server can fix: printed as one message, with no stack. */
export class CommandError extends Error {}

export function reasonOf(error: unknown): string {
  // A host with several addresses fails once for each, under an empty message.
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

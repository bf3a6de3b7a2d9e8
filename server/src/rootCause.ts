/**
 * The only part of an error that may be logged. Drizzle wraps PostgreSQL's errors in one that
 * quotes the query's parameters, password hashes included.
 */
export function rootCauseOf(error: Error): Error {
  if (error instanceof AggregateError) return rootCauseOf(error.errors[0]);
  return error.cause instanceof Error ? rootCauseOf(error.cause) : error;
}

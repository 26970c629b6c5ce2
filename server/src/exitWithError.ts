/** Ends a command with one line on standard error instead of a stack trace. */
export function exitWithError(error: unknown): never {
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
  console.error(cause instanceof Error ? cause.message : cause);
  process.exit(1);
}

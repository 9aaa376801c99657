function describeError(error: unknown): string {
  // A refused connection to a host with several addresses is an AggregateError with an empty message.
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause === undefined ? error.message : `${error.message}: ${describeError(error.cause)}`;
}

/** Prints `error` and its causes as one line, and ends the process with exit code 1. */
export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}

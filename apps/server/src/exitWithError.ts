/** Ends a command that cannot continue with its cause on one line, without a stack trace. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

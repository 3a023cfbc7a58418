/** Prints a startup failure as one message. A refused connection has a code but no message. */
export function exitWithError(error: NodeJS.ErrnoException): never {
  console.error(error.message || error.code);
  process.exit(1);
}

/** A failure that the operator can fix. Entry points print its message without a stack trace. */
export class OperatorError extends Error {
  name = 'OperatorError';
}

export function exitWithError(error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}

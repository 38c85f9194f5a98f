/**
 * Joins the messages of an error and its causes. It omits other properties,
 * where pg puts row values and connection parameters.
 */
export function describeError(error: unknown): string {
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join('; ');
  }
  if (!(error instanceof Error)) {
    return String(error);
  }
  return error.cause
    ? `${error.message}: ${describeError(error.cause)}`
    : error.message;
}

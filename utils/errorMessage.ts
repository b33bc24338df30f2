/** Returns the message of the innermost cause, which names the fault and not the wrapping query. */
export function getRootErrorMessage(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause instanceof Error ? getRootErrorMessage(error.cause) : error.message;
}

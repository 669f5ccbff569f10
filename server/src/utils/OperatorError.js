/** A failure that the server's operator can correct. It is printed without a stack trace. */
export class OperatorError extends Error {
  name = "OperatorError";
}

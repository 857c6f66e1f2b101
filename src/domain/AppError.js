/**
 * A failure that the fitter can act on. `code` selects the message `errors.<code>` in the string
 * catalogue, and `details` holds that message's interpolation values.
 */
export class AppError extends Error {
  constructor(code, details = {}, cause = undefined) {
    super(`${code}: ${JSON.stringify(details)}`);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
    this.cause = cause;
  }
}

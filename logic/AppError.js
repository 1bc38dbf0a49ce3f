/** A failure whose `code` the app can put into the reader's language. */
export class AppError extends Error {
  constructor(code, details) {
    super(code);
    Object.assign(this, details, {code});
  }
}

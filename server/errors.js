/** A refusal sent as `{code, message, ...details}`. The app localises `code`. */
export class ApiError extends Error {
  constructor(statusCode, code, message, details = {}) {
    super(message);
    this.name = 'ApiError';
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
  }
}

/** A fault that the operator can mend: printed alone, with no stack trace. */
export class OperatorError extends Error {}

/**
 * An error with a stable `code`. `message` is technical; `getErrorMessage` gives the user's words,
 * and may use `details`, which must be JSON so that it crosses from the server to a client.
 */
export class AppError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = "AppError";
    this.code = code;
    this.details = details;
  }
}

/** True when the request got no answer, so it may or may not have been applied. */
export function isNetworkError(error) {
  return error?.code === "unreachable" || error?.code === "timeout";
}

/** The part of an error that can be stored, or kept in Redux state. */
export function serializeError(error) {
  return { code: error.code ?? "unexpected", message: error.message, details: error.details ?? {} };
}

import { AppError } from "@threadmark/domain";
import pTimeout from "p-timeout";

const DEFAULT_TIMEOUT_MS = 15_000;

const CODES_BY_FIREBASE_CODE = {
  "auth/email-already-in-use": "email_in_use",
  "auth/invalid-credential": "wrong_credentials",
  "auth/invalid-email": "wrong_credentials",
  "auth/invalid-user-token": "signed_out",
  "auth/network-request-failed": "unreachable",
  "auth/timeout": "timeout",
  "auth/too-many-requests": "too_many_attempts",
  "auth/user-disabled": "account_disabled",
  "auth/user-not-found": "wrong_credentials",
  "auth/user-token-expired": "signed_out",
  "auth/weak-password": "weak_password",
  "auth/wrong-password": "wrong_credentials",
  "deadline-exceeded": "timeout",
  "functions/deadline-exceeded": "timeout",
  // A failed fetch is "internal" from a callable, and "unknown" from the lite SDK.
  "functions/internal": "unreachable",
  "functions/unauthenticated": "signed_out",
  "functions/unavailable": "unreachable",
  "not-found": "not_found",
  "permission-denied": "permission_denied",
  unauthenticated: "signed_out",
  unavailable: "unreachable",
  unknown: "unreachable",
};

export function toAppError(error) {
  if (error instanceof AppError) return error;
  // The server sends its own AppError as the details of a callable's error.
  if (error.details?.code) {
    return new AppError(error.details.code, error.message, error.details.details);
  }
  return new AppError(CODES_BY_FIREBASE_CODE[error.code] ?? "server_error", error.message);
}

/** Runs a network request with a timeout. It rejects only with an AppError. */
export async function runRequest(startRequest, timeoutMs = DEFAULT_TIMEOUT_MS) {
  try {
    return await pTimeout(startRequest(), {
      milliseconds: timeoutMs,
      message: new AppError("timeout", `No response within ${timeoutMs} ms`),
    });
  } catch (error) {
    throw toAppError(error);
  }
}

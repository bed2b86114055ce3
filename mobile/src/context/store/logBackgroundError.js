import { isNetworkError } from "@threadmark/domain";

/**
 * For work that nobody awaits and that is tried again later. A network error is expected, and is not
 * logged. An error without a `code` is a programming error, and is logged with its stack.
 */
export function logBackgroundError(error) {
  if (!error.code) console.error(error);
  else if (!isNetworkError(error)) {
    console.warn(`Background work failed (${error.code}): ${error.message}`);
  }
}

import { isNetworkError } from "@threadmark/domain";

/** For work that nobody awaits and that is tried again later. Being offline is not worth a log line. */
export function logBackgroundError(error) {
  if (!isNetworkError(error))
    console.warn(`Background work failed (${error.code}): ${error.message}`);
}

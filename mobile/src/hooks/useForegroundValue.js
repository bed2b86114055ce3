import { useCallback, useEffect, useState } from "react";
import { useServices } from "./useServices.js";

/**
 * `[value, setValue]` for a device setting, read with the stable async `readValue` on mount and on
 * each return to the app, since the user changes it in the phone's settings. The value is null until
 * the first read, and `failureValue` when a read rejects.
 */
export function useForegroundValue(readValue, failureValue) {
  const { appState } = useServices();
  const [value, setValue] = useState(null);
  const refresh = useCallback(
    () => readValue().then(setValue, () => setValue(failureValue)),
    [readValue, failureValue],
  );

  useEffect(() => {
    refresh();
    return appState.watchForeground((isForeground) => isForeground && refresh());
  }, [appState, refresh]);

  return [value, setValue];
}

import { uniq } from "es-toolkit";
import { useAction } from "./useAction.js";
import { useStoredValue } from "./useStoredValue.js";

const MAX_RECENT_RATES = 12;
const NO_CODE_KEYS = [];

/** The code keys of the rates that this user last chose, latest first. */
export function useRecentRates() {
  const [recentCodeKeys, setRecentCodeKeys] = useStoredValue("recentRates", NO_CODE_KEYS);
  const { run: addRecentRate } = useAction((rate) =>
    setRecentCodeKeys(uniq([rate.code_key, ...recentCodeKeys]).slice(0, MAX_RECENT_RATES)),
  );
  return { recentCodeKeys, addRecentRate };
}

import { getCalendarDate, MINUTE_MS } from "@threadmark/domain";
import { useCallback, useEffect, useState } from "react";
import { useDispatch } from "react-redux";
import { getNow } from "../context/store/workspaceThunks.js";
import { useSession } from "./useSession.js";

/** A function that returns the corrected time as an ISO instant, for event handlers. */
export function useGetNow() {
  const dispatch = useDispatch();
  return useCallback(() => dispatch(getNow()), [dispatch]);
}

function usePolledValue(getValue) {
  const [value, setValue] = useState(getValue);
  useEffect(() => {
    const timer = setInterval(() => setValue(getValue()), MINUTE_MS);
    return () => clearInterval(timer);
  }, [getValue]);
  return value;
}

/** The corrected time, renewed every minute. */
export function useNow() {
  return usePolledValue(useGetNow());
}

/** Today's calendar date in the company's time zone. */
export function useToday() {
  const getCurrentTime = useGetNow();
  const { timeZone } = useSession();
  return usePolledValue(
    useCallback(() => getCalendarDate(getCurrentTime(), timeZone), [getCurrentTime, timeZone]),
  );
}

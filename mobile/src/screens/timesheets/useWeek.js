import { addCalendarDays, getWeekStart } from "@threadmark/domain";
import { useState } from "react";
import { useToday } from "../../hooks/useClock.js";

/** The week on screen. `offset` counts weeks from the current one, so it is 0 or negative. */
export function useWeek() {
  const today = useToday();
  const [offset, setOffset] = useState(0);
  const startDate = addCalendarDays(getWeekStart(today), 7 * offset);
  return { today, offset, setOffset, startDate, endDate: addCalendarDays(startDate, 6) };
}

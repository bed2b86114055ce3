import { useNavigation, useRoute } from "@react-navigation/native";
import { addCalendarDays, countDaysBetween, getWeekStart } from "@threadmark/domain";
import { useToday } from "../../hooks/useClock.js";

const DAYS_PER_WEEK = 7;

/** The `offset` of the week that holds `date`. */
export function getWeekOffset(date, today) {
  return countDaysBetween(getWeekStart(today), getWeekStart(date)) / DAYS_PER_WEEK;
}

/**
 * The week on screen. `offset` counts weeks from the current one, so it is 0 or negative. It is the
 * route's `week_offset`, so that a form above the screen can set it.
 */
export function useWeek() {
  const navigation = useNavigation();
  const offset = useRoute().params?.week_offset ?? 0;
  const today = useToday();
  const startDate = addCalendarDays(getWeekStart(today), DAYS_PER_WEEK * offset);
  return {
    today,
    offset,
    setOffset: (week_offset) => navigation.setParams({ week_offset }),
    startDate,
    endDate: addCalendarDays(startDate, DAYS_PER_WEEK - 1),
  };
}

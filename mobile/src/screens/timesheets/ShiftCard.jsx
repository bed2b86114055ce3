import {
  countBreakMinutes,
  countMinutesBetween,
  formatDateTime,
  formatMinutes,
  formatTime,
  isClockOutForgotten,
} from "@threadmark/domain";
import ListRow from "../../components/ui/ListRow.jsx";
import { useSession } from "../../hooks/useSession.js";

function describeShift(entry, now, timeZone) {
  if (isClockOutForgotten(entry, now)) {
    return {
      tone: "danger",
      icon: "clock-alert-outline",
      overline: `Since ${formatDateTime(entry.start_at, timeZone)}`,
      title: "Did you forget to clock out?",
      detail: "Not counted yet",
    };
  }
  const breakMinutes = countBreakMinutes(entry, now);
  const workedMinutes = Math.max(0, countMinutesBetween(entry.start_at, now) - breakMinutes);
  const details = {
    title: `${formatMinutes(workedMinutes)} worked`,
    detail: breakMinutes > 0 && `${formatMinutes(breakMinutes)} break`,
  };
  return entry.break_started_at
    ? {
        ...details,
        tone: "warning",
        icon: "coffee-outline",
        overline: `On a break since ${formatTime(entry.break_started_at, timeZone)}`,
      }
    : {
        ...details,
        tone: "success",
        icon: "timer-outline",
        overline: `Clocked in at ${formatTime(entry.start_at, timeZone)}`,
      };
}

/** The shift that the user is clocked in to. */
export default function ShiftCard({ entry, siteName, now, onPress }) {
  const { timeZone } = useSession();
  const { detail, ...rowProps } = describeShift(entry, now, timeZone);
  return (
    <ListRow
      {...rowProps}
      iconTone={rowProps.tone}
      subtitle={[siteName, detail].filter(Boolean).join(" · ")}
      onPress={onPress}
    />
  );
}

import { countDaysBetween, formatClosing } from "@threadmark/domain";
import Badge from "../../components/ui/Badge.jsx";
import { useToday } from "../../hooks/useClock.js";

const CLOSING_SOON_DAYS = 7;

export default function ClosingBadge({ closingDate }) {
  const today = useToday();
  const isClosingSoon = countDaysBetween(today, closingDate) <= CLOSING_SOON_DAYS;
  return (
    <Badge
      icon="timer-sand"
      tone={isClosingSoon ? "warning" : "neutral"}
      label={formatClosing(closingDate, today)}
    />
  );
}

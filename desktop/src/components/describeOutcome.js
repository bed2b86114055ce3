import { getSupersededIds, OUTCOME_LABELS } from "@threadmark/domain";
import { OUTCOME_TONES } from "../styles/colors.js";

/** `{ label, tone, icon }` of a history's badge. A superseded outcome must not read as current. */
export function describeOutcome(history, pinHistories) {
  const label = OUTCOME_LABELS[history.outcome];
  return getSupersededIds(pinHistories).has(history.id)
    ? { label: `${label}, superseded`, tone: "neutral", icon: "history" }
    : { label, tone: OUTCOME_TONES[history.outcome] };
}

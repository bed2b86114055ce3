import {
  buildRoundProgress,
  countRoundPins,
  findNextRoundPin,
  getErrorMessage,
  isPinInRound,
  recordRoundPin,
} from "@threadmark/domain";
import { useToast } from "../components/ui/useToast.js";
import { useStoredValue } from "./useStoredValue.js";

/**
 * The user's inspection round in this company, which survives a restart. `round` and `counts`
 * (`{ total, done, skipped, remaining }`) are null when there is none.
 */
export function useRound() {
  const showToast = useToast();
  const [round, setRound] = useStoredValue("round");
  const [storedProgress, setProgress] = useStoredValue("round_progress");
  const progress =
    round && (storedProgress?.round_id === round.id ? storedProgress : buildRoundProgress(round));

  // The change holds in memory even if it cannot be stored, so the round carries on.
  const reportError = (error) => showToast(getErrorMessage(error));
  const endRound = () => Promise.all([setRound(null), setProgress(null)]).catch(reportError);

  /** Returns the `nextPin` and the `counts` afterwards. The round ends when no pin remains. */
  function recordPin(pinId, options) {
    const nextProgress = isPinInRound(round, pinId)
      ? recordRoundPin(progress, pinId, options)
      : progress;
    const nextPin = findNextRoundPin(round, nextProgress);
    if (nextPin) setProgress(nextProgress).catch(reportError);
    else endRound();
    return { nextPin, counts: countRoundPins(round, nextProgress) };
  }

  return {
    round,
    counts: round && countRoundPins(round, progress),
    /** `{ site_id, drawing_id, pin_id }`. It scans the round's pins, so memoise it in a render. */
    findNextPin: () => findNextRoundPin(round, progress),
    /** True when submitting `pinId` would finish the round. */
    isLastPin: (pinId) =>
      countRoundPins(round, progress).remaining === 1 &&
      findNextRoundPin(round, progress).pin_id === pinId,
    isPinDone: (pinId) => progress.done_pin_ids.includes(pinId),
    startRound: setRound,
    recordPin,
    endRound,
  };
}

import {
  calculateHistoryHash,
  derivePinState,
  getEffectiveTime,
  getFrequencyDays,
  getSupersededIds,
  validateHistory,
} from "@threadmark/domain";
import { pick } from "es-toolkit";
import { documentReader, runTransaction } from "../platform/documentStore.js";
import { readAuthorContext } from "../platform/readAuthorContext.js";
import { priceHistory } from "../rates/priceHistory.js";
import { recordPinChange } from "./recordPinChange.js";

const EVENT_HISTORY_FIELDS = ["outcome", "template_name", "effective_at", "supersedes_id"];
const ALREADY_CORRECTED = { code: "already_corrected", field_keys: [] };

function listMedia(store, historyId) {
  return store.list("media", { history_id: historyId });
}

/**
 * The applied histories that can decide the pin's state beside `history`. Only a correction can
 * remove the latest one and expose an earlier one, so any other history needs the latest alone.
 */
async function listDecidingHistories(store, history, pin) {
  if (history.supersedes_id) {
    const pinHistories = await store.list("histories", { pin_id: pin.id });
    return pinHistories.filter((candidate) => candidate.effective_at);
  }
  return pin.last_history_id ? [await store.get("histories", pin.last_history_id)] : [];
}

/**
 * A history has one successor at most; the first correction that is applied wins. A correction of
 * a losing one loses too, or it would count beside the winner.
 */
function validateCorrection(supersededHistory, appliedHistories) {
  const isAlreadyCorrected =
    getSupersededIds(appliedHistories).has(supersededHistory?.id) ||
    supersededHistory?.validation_error?.code === ALREADY_CORRECTED.code;
  return isAlreadyCorrected ? ALREADY_CORRECTED : null;
}

async function deriveServerFields({ store, actor }, { history, pin, appliedHistories }) {
  const [template, pinTemplate] = await Promise.all([
    store.get("templates", history.template_id),
    store.get("templates", pin.template_id),
  ]);
  const [currentPinTemplate = pinTemplate] =
    template.template_family_id === pin.template_family_id
      ? [template]
      : await store.list("templates", {
          template_family_id: pin.template_family_id,
          is_current: true,
        });
  const supersededHistory = appliedHistories.find(({ id }) => id === history.supersedes_id);
  return {
    created_by_name: actor.name,
    effective_at: getEffectiveTime(history, supersededHistory),
    frequency_days: getFrequencyDays(template, currentPinTemplate),
    validation_error:
      validateCorrection(supersededHistory, appliedHistories) ?? validateHistory(template, history),
  };
}

/** `is_latest` lets a download fetch one history a pin, with its media. */
async function setLatestFlag(store, historyId, isLatest) {
  if (!historyId) return;
  store.update("histories", historyId, { is_latest: isLatest });
  for (const media of await listMedia(store, historyId)) {
    store.update("media", media.id, { is_latest: isLatest });
  }
}

async function applyHistory(store, historyId) {
  const history = await store.get("histories", historyId);
  if (history.effective_at) return;

  const [context, pin, mediaItems] = await Promise.all([
    readAuthorContext(store, history),
    store.get("pins", history.pin_id),
    listMedia(store, historyId),
  ]);
  const appliedHistories = await listDecidingHistories(store, history, pin);
  const serverFields = await deriveServerFields(context, { history, pin, appliedHistories });
  const appliedHistory = { ...history, ...serverFields };
  const pinState = derivePinState([...appliedHistories, appliedHistory], context.company.time_zone);

  store.update("histories", historyId, { ...serverFields, is_latest: false });
  if (pinState.last_history_id !== pin.last_history_id) {
    await setLatestFlag(store, pin.last_history_id, false);
    await setLatestFlag(store, pinState.last_history_id, true);
  }
  await priceHistory(context, appliedHistory);
  await recordPinChange(context, pin, {
    action: history.supersedes_id ? "history.corrected" : "history.submitted",
    collection: "histories",
    document: history,
    changes: pinState,
    before: pick(pin, ["status", "next_due"]),
    after: {
      ...pick(pinState, ["status", "next_due"]),
      ...pick(appliedHistory, EVENT_HISTORY_FIELDS),
      history_hash: calculateHistoryHash(appliedHistory, mediaItems),
    },
  });
}

/**
 * Validates and prices a history, and derives its pin's state.
 * Triggers arrive twice and in any order; the result is the same.
 */
export async function applySubmittedHistory(historyId) {
  const { supersedes_id: supersededId } = await documentReader.get("histories", historyId);
  // A correction takes its original's effective time, so the original goes first.
  if (supersededId) await applySubmittedHistory(supersededId);
  await runTransaction((store) => applyHistory(store, historyId));
}

import { groupBy, keyBy, pick, range, sortBy } from "es-toolkit";
import { calculateEventHash, calculateHistoryHash } from "../audit/auditHashes.js";
import { formatDateTime } from "../calendar/dateFormatting.js";
import { derivePinState } from "../pins/pinState.js";
import { PIN_DETAIL_FIELDS } from "./pinRows.js";

const PROBLEM_TEXTS = {
  missing_event: "is missing",
  altered_event: "has been altered",
  broken_link: "does not follow the entry before it",
  wrong_chain_head: "does not end at its last entry",
  missing_history: "is missing",
  altered_history: "has been altered, or its photo details have",
  unrecorded_history: "has no entry in the chain",
  altered_pin: "differs from what its entries and histories record",
};

function checkChain(pin, events) {
  const eventsBySequence = keyBy(events, (event) => event.sequence);
  const lastEvent = events.at(-1);
  const chainLength = Math.max(pin.chain_length ?? 0, lastEvent?.sequence ?? 0, 1);
  const problems = range(1, chainLength + 1).flatMap((sequence) => {
    const event = eventsBySequence[sequence];
    const previousHash = sequence === 1 ? null : eventsBySequence[sequence - 1]?.hash;
    const problem = { subject: `Entry ${sequence}`, sequence };
    if (!event) return { ...problem, code: "missing_event" };
    if (calculateEventHash(event) !== event.hash) return { ...problem, code: "altered_event" };
    const isLinked = previousHash === undefined || event.previous_hash === previousHash;
    return isLinked ? [] : { ...problem, code: "broken_link" };
  });
  if (lastEvent?.sequence === chainLength && lastEvent.hash !== pin.chain_hash) {
    problems.push({ code: "wrong_chain_head", subject: "The pin's chain" });
  }
  return problems;
}

function checkHistories({ events, histories, mediaItems, timeZone }) {
  const historyEvents = events.filter((event) => event.after?.history_hash);
  const recordedIds = new Set(historyEvents.map((event) => event.entity_id));
  const historiesById = keyBy(histories, (history) => history.id);
  const mediaByHistory = groupBy(mediaItems, (media) => media.history_id);
  const nameHistory = (authorName, instant) =>
    `The history by ${authorName} of ${formatDateTime(instant, timeZone)}`;

  const changedProblems = historyEvents.flatMap((event) => {
    const history = historiesById[event.entity_id];
    const hash = history && calculateHistoryHash(history, mediaByHistory[history.id] ?? []);
    if (hash === event.after.history_hash) return [];
    return {
      code: history ? "altered_history" : "missing_history",
      subject: `${nameHistory(event.actor_name, event.after.effective_at)} (entry ${event.sequence})`,
      sequence: event.sequence,
    };
  });
  const unrecordedProblems = histories
    .filter((history) => !recordedIds.has(history.id))
    .map((history) => ({
      code: "unrecorded_history",
      subject: nameHistory(history.created_by_name, history.effective_at),
    }));
  return [...changedProblems, ...unrecordedProblems];
}

function checkPinFields({ pin, events, histories, timeZone }) {
  const expectedFields = Object.assign(
    { archived: false },
    ...events
      .filter((event) => event.entity_collection === "pins")
      .map((event) => pick(event.after ?? {}, PIN_DETAIL_FIELDS)),
    pick(derivePinState(histories, timeZone), ["status", "next_due"]),
  );
  const isIntact = Object.entries(expectedFields).every(([field, value]) => pin[field] === value);
  return isIntact
    ? []
    : [{ code: "altered_pin", subject: "The pin's status, due date or details" }];
}

/**
 * Recomputes a pin's chain and the hash of each history. Returns its problems as
 * `{ code, text, sequence }`, and none for an intact record.
 */
export function verifyPinRecord({ pin, events, histories, mediaItems, timeZone }) {
  const record = {
    pin,
    events: sortBy(events, ["sequence"]),
    // A history without `effective_at` has only just arrived, and counts nowhere yet.
    histories: histories.filter((history) => history.effective_at),
    mediaItems,
    timeZone,
  };
  const problems = [...checkChain(pin, record.events), ...checkHistories(record)];
  // The pin's fields can be judged only against entries and histories that are themselves intact.
  return (problems.length > 0 ? problems : checkPinFields(record)).map(
    ({ code, subject, sequence = null }) => ({
      code,
      sequence,
      text: `${subject} ${PROBLEM_TEXTS[code]}.`,
    }),
  );
}

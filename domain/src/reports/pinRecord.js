import { sortBy } from "es-toolkit";
import { formatDateTime, formatDueDate } from "../calendar/dateFormatting.js";
import { isPinOverdue } from "../pins/pinState.js";
import { formatTag } from "../tags/tagCodes.js";
import { DISCIPLINE_LABELS } from "../vocabulary/labels.js";
import { buildPinRow, formatPinLocation, groupHistoriesByPin, rewindPins } from "./pinRows.js";
import { getDayEnd } from "./reportPeriods.js";

/**
 * One pin's `{ row, histories, tags, messages, events }`, up to the end of the date `asAt` if it is
 * given. Only today's tags are stored, so a past date has none; its `events` name them.
 */
export function buildPinRecord({ pin, histories, tags, messages, events }, options) {
  const { catalog, asAt, timeZone } = options;
  const isInPeriod = (instant) => !asAt || instant < getDayEnd(asAt, timeZone);
  const historiesByPin = groupHistoriesByPin(histories, { asAt, timeZone });
  const laterEvents = events.filter(
    (event) => event.entity_collection === "pins" && !isInPeriod(event.occurred_at),
  );
  const [shownPin] = asAt
    ? rewindPins([pin], { asAt, timeZone, historiesByPin, laterEvents })
    : [pin];
  return {
    row: buildPinRow(catalog, shownPin),
    histories: historiesByPin[pin.id] ?? [],
    tags: asAt ? [] : tags,
    messages: sortBy(messages, ["received_at"]).filter(({ received_at }) =>
      isInPeriod(received_at),
    ),
    events: sortBy(events, ["sequence"]).filter(({ occurred_at }) => isInPeriod(occurred_at)),
  };
}

export function describeMessage(message, timeZone) {
  const authorName = message.created_by_name ?? "Name not yet recorded";
  return `${authorName} · ${formatDateTime(message.received_at, timeZone)}`;
}

/** What heads a pin's record, as `{ label, text, is_finding }`. */
export function listPinDetails({ row, tags = [] }, reportDate) {
  return [
    { label: "Location", text: formatPinLocation(row) },
    { label: "Drawing", text: row.drawing_name },
    { label: "Discipline", text: DISCIPLINE_LABELS[row.discipline] },
    { label: "Template", text: row.template_name },
    { label: "Tags", text: tags.map(formatTag).join(", ") },
    {
      label: "Next due",
      text: row.next_due ? formatDueDate(row.next_due, reportDate) : "Not set",
      is_finding: isPinOverdue(row, reportDate),
    },
    { label: "Archived", text: row.archived && "Yes, so it counts in no report" },
  ].filter(({ text }) => text);
}

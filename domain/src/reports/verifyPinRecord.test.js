import { calculateEventHash, calculateHistoryHash } from "../audit/auditHashes.js";
import { derivePinState } from "../pins/pinState.js";
import { verifyPinRecord } from "./verifyPinRecord.js";

const timeZone = "Europe/London";

function buildRecord() {
  const mediaItems = [
    { id: "photo", history_id: "first", captured_at: "2027-01-08T10:00:00.000Z" },
  ];
  const histories = [
    ["first", "2027-01-08", "pass"],
    ["second", "2027-02-08", "fail"],
  ].map(([id, date, outcome]) => ({
    id,
    outcome,
    created_by_name: "Sam Okafor",
    effective_at: `${date}T10:24:00.000Z`,
    frequency_days: 90,
  }));
  const eventFields = [
    { entity_collection: "pins", after: { asset_ref: "FD-1" } },
    ...histories.map((history) => ({
      entity_collection: "histories",
      entity_id: history.id,
      after: {
        effective_at: history.effective_at,
        history_hash: calculateHistoryHash(
          history,
          mediaItems.filter((media) => media.history_id === history.id),
        ),
      },
    })),
  ];
  const events = [];
  for (const fields of eventFields) {
    const event = {
      ...fields,
      actor_name: "Sam Okafor",
      sequence: events.length + 1,
      previous_hash: events.at(-1)?.hash ?? null,
    };
    events.push({ ...event, hash: calculateEventHash(event) });
  }
  const pin = {
    asset_ref: "FD-1",
    archived: false,
    ...derivePinState(histories, timeZone),
    chain_length: 3,
    chain_hash: events.at(-1).hash,
  };
  return { pin, events, histories, mediaItems, timeZone };
}

function rewriteEvent(event) {
  event.actor_name = "Megan Price";
  event.hash = calculateEventHash(event);
}

test("an intact record has no problems", () => {
  expect(verifyPinRecord(buildRecord())).toEqual([]);
});

test("a history that the server has yet to apply is not a problem", () => {
  const record = buildRecord();
  record.histories.push({ id: "arriving", outcome: "pass" });
  expect(verifyPinRecord(record)).toEqual([]);
});

test("a missing history is named by its author and time", () => {
  const record = buildRecord();
  record.histories.pop();
  expect(verifyPinRecord(record).map((problem) => problem.text)).toEqual([
    "The history by Sam Okafor of 8 Feb 2027, 10:24 (entry 3) is missing.",
  ]);
});

test.each([
  [
    "an edited history",
    ({ histories }) => Object.assign(histories[1], { outcome: "pass" }),
    "altered_history",
    3,
  ],
  [
    "an edited capture time",
    ({ mediaItems }) => Object.assign(mediaItems[0], { captured_at: null }),
    "altered_history",
    2,
  ],
  ["a deleted photo", ({ mediaItems }) => mediaItems.pop(), "altered_history", 2],
  [
    "an inserted history",
    ({ histories }) => histories.push({ ...histories[0], id: "third" }),
    "unrecorded_history",
    null,
  ],
  [
    "an edited entry",
    ({ events }) => Object.assign(events[0], { actor_name: "Megan Price" }),
    "altered_event",
    1,
  ],
  ["an edited entry with a new hash", ({ events }) => rewriteEvent(events[0]), "broken_link", 2],
  [
    "an edited last entry with a new hash",
    ({ events }) => rewriteEvent(events[2]),
    "wrong_chain_head",
    null,
  ],
  ["a deleted entry", ({ events }) => events.shift(), "missing_event", 1],
  [
    "a deleted last entry and history",
    ({ events, histories }) => [events.pop(), histories.pop()],
    "missing_event",
    3,
  ],
  [
    "an edited status",
    ({ pin }) => Object.assign(pin, { status: "compliant" }),
    "altered_pin",
    null,
  ],
  [
    "an edited asset reference",
    ({ pin }) => Object.assign(pin, { asset_ref: "FD-2" }),
    "altered_pin",
    null,
  ],
])("%s is found", (_description, alterRecord, code, sequence) => {
  const record = buildRecord();
  alterRecord(record);
  expect(verifyPinRecord(record)).toMatchObject([{ code, sequence }]);
});

import { calculateEventHash } from "@threadmark/domain";
import { applySubmittedHistory } from "@threadmark/functions/src/pins/applySubmittedHistory.js";
import { sortBy } from "es-toolkit";
import { buildTemplate } from "../../support/documentBuilders.js";
import { listDocuments, readDocument, writeDocument } from "../../support/emulatorClient.js";
import { createScenario } from "../../support/fixtures.js";
import "../../support/runCommandAs.js";
import { waitUntil } from "../../support/waitUntil.js";

const MONDAY = "2026-06-01T09:00:00.000Z";
const WEDNESDAY = "2026-06-03T09:00:00.000Z";
const FRIDAY = "2026-06-05T09:00:00.000Z";
const FAIL = { outcome: "fail", answers: { closes: "fail" } };

let scenario;
let pin;

const waitForTrigger = (collection, id, field) =>
  waitUntil(async () => (await readDocument(collection, id))[field]);
const readPin = () => readDocument("pins", pin.id);

async function submitHistory(overrides) {
  const { id } = await scenario.addHistory(pin, overrides);
  await waitForTrigger("histories", id, "effective_at");
  return readDocument("histories", id);
}

beforeEach(async () => {
  scenario = await createScenario();
  pin = await scenario.addPin();
  await waitForTrigger("pins", pin.id, "chain_length");
});

test("a pass makes the pin compliant and due after the template's frequency", async () => {
  await submitHistory({ created_at: MONDAY });

  expect(await readPin()).toMatchObject({ status: "compliant", next_due: "2026-11-28" });
});

test("Monday's pass that arrives on Friday does not override Wednesday's fail", async () => {
  await submitHistory({ ...FAIL, created_at: WEDNESDAY, received_at: WEDNESDAY });
  await submitHistory({ created_at: MONDAY, received_at: FRIDAY });

  expect((await readPin()).status).toBe("defect");
});

test("a clock a year ahead cannot make a history the latest for ever", async () => {
  await submitHistory({ created_at: "2027-06-01T09:00:00.000Z", received_at: MONDAY });
  await submitHistory({ ...FAIL, created_at: WEDNESDAY, received_at: WEDNESDAY });

  expect((await readPin()).status).toBe("defect");
});

test("a trigger that arrives again changes nothing", async () => {
  const history = await submitHistory();
  const pinBefore = await readPin();

  await Promise.all([applySubmittedHistory(history.id), applySubmittedHistory(history.id)]);

  expect(await readPin()).toEqual(pinBefore);
});

test("a pass with a required answer missing is flagged and does not count", async () => {
  const history = await submitHistory({ answers: {} });

  expect(history.validation_error.field_keys).toEqual(["closes"]);
  expect((await readPin()).status).toBe("not_inspected");
});

test("a history from another template family keeps the pin's own frequency", async () => {
  const repair = await writeDocument(
    "templates",
    buildTemplate(scenario.company, { frequency_days: 7 }),
  );

  await submitHistory({ template_id: repair.id, outcome: "remedial", created_at: MONDAY });

  expect(await readPin()).toMatchObject({ status: "remedial_done", next_due: "2026-11-28" });
});

test("a correction replaces the original at the original's time", async () => {
  const original = await submitHistory({ created_at: MONDAY });

  await submitHistory({
    ...FAIL,
    supersedes_id: original.id,
    correction_reason: "Wrong door",
    created_at: FRIDAY,
  });

  expect(await readPin()).toMatchObject({ status: "defect", last_history_at: MONDAY });
});

test("correcting the latest history to no access restores the status before it", async () => {
  await submitHistory({ ...FAIL, created_at: MONDAY });
  const { id } = await submitHistory({ created_at: WEDNESDAY });

  await submitHistory({
    outcome: "no_access",
    outcome_reason: "Nobody in",
    supersedes_id: id,
    correction_reason: "Wrong door",
  });

  expect(await readPin()).toMatchObject({ status: "defect", last_history_at: MONDAY });
});

test("a second correction of one history is flagged and does not count", async () => {
  const original = await submitHistory();
  const correction = { supersedes_id: original.id, correction_reason: "Wrong door" };
  await submitHistory(correction);

  const second = await submitHistory({ ...correction, ...FAIL });

  expect(second.validation_error.code).toBe("already_corrected");
  expect((await readPin()).status).toBe("compliant");
});

test("a correction of a flagged correction does not count beside the valid one", async () => {
  const correctHistory = ({ id }) =>
    submitHistory({ supersedes_id: id, correction_reason: "Wrong door" });
  const original = await submitHistory();
  await correctHistory(original);

  const third = await correctHistory(await correctHistory(original));

  expect(third.validation_error).toMatchObject({ code: "already_corrected" });
});

test("only the history that sets the status is marked as the latest", async () => {
  await submitHistory({ created_at: MONDAY });
  const latest = await submitHistory({ created_at: WEDNESDAY });

  const marked = await listDocuments("histories", { pin_id: pin.id, is_latest: true });

  expect(marked.map(({ id }) => id)).toEqual([latest.id]);
});

test("the site's summary moves the pin to its new status and due date", async () => {
  await submitHistory({ created_at: MONDAY });

  expect((await readDocument("pinSummaries", scenario.site.id)).counts).toEqual({
    not_inspected: { none: 0 },
    compliant: { "2026-11-28": 1 },
  });
});

test("the pin's events form a hash chain that ends at the pin", async () => {
  await submitHistory();

  const events = sortBy(await listDocuments("auditEvents", { pin_id: pin.id }), ["sequence"]);

  const links = [...events.map((event) => event.previous_hash), (await readPin()).chain_hash];
  expect(links).toEqual([null, ...events.map(calculateEventHash)]);
});

import { applyTimesheetChange } from "@threadmark/functions/src/timesheets/applyTimesheetChange.js";
import { randomUUID } from "node:crypto";
import { listDocuments, readDocument, writeDocument } from "../../support/emulatorClient.js";
import { createCompany, createMember, createScenario } from "../../support/fixtures.js";
import { runCommandAs } from "../../support/runCommandAs.js";
import { waitUntil } from "../../support/waitUntil.js";
import { createTimesheetEntry } from "../../support/workFixtures.js";

let scenario;
let operative;

beforeAll(async () => {
  scenario = await createScenario({ company: { extended_timesheets: true } });
});

beforeEach(async () => {
  operative = await scenario.addMember("operative");
});

const readEntry = (entry) => readDocument("timesheets", entry.id);
const listEvents = (entry) => listDocuments("auditEvents", { entity_id: entry.id });

/** Resolves once the trigger has handled the entry, with the entry as it is then. */
async function addEntry(overrides) {
  const entry = await createTimesheetEntry(operative, scenario.site, overrides);
  await waitUntil(async () => (await listEvents(entry)).length > 0);
  return readEntry(entry);
}

function approveEntries(actor, entries, options) {
  return runCommandAs(
    actor,
    "approveTimesheets",
    { timesheet_ids: entries.map(({ id }) => id) },
    options,
  );
}

describe("the trigger", () => {
  test("names the author of a valid entry", async () => {
    expect(await addEntry()).toMatchObject({
      created_by_name: "Sam Okafor",
      validation_error: null,
      approved_at: null,
    });
  });

  test("flags a break longer than the shift", async () => {
    expect((await addEntry({ break_min: 481 })).validation_error).toBe("break_too_long");
  });

  test("flags both entries when two phones record the same hours", async () => {
    const entries = [await addEntry(), await addEntry({ start: "15:00", end: "18:00" })];

    const storedEntries = await Promise.all(entries.map(readEntry));

    expect(storedEntries.map((entry) => entry.validation_error)).toEqual([
      "shift_overlaps",
      "shift_overlaps",
    ]);
  });

  test("clears the flag when the other entry moves to a distant day", async () => {
    const [first, second] = [await addEntry(), await addEntry()];

    await writeDocument("timesheets", {
      id: second.id,
      request_id: randomUUID(),
      start_at: "2026-02-02T08:00:00.000Z",
      end_at: "2026-02-02T16:00:00.000Z",
    });
    await waitUntil(async () => (await listEvents(second)).length === 2);

    expect((await readEntry(first)).validation_error).toBeNull();
  });

  test("leaves an approved entry counted when a later one overlaps it", async () => {
    const approvedEntry = await addEntry();
    await approveEntries(scenario.admin, [approvedEntry]);

    await addEntry();

    expect((await readEntry(approvedEntry)).validation_error).toBeNull();
  });

  test("records an edit once although it is delivered twice", async () => {
    const before = await addEntry();
    const change = { id: randomUUID(), before, after: { ...before, break_min: 30 } };

    await applyTimesheetChange(change);
    await applyTimesheetChange(change);

    expect(
      (await listEvents(before)).filter((event) => event.action === "timesheet.updated"),
    ).toMatchObject([{ before: { break_min: 0 }, after: { break_min: 30 } }]);
  });
});

describe("approveTimesheets", () => {
  test("records who approved", async () => {
    const entry = await addEntry();
    const siteAdmin = await scenario.addMember("site_admin", { display_name: "Tom Whitfield" });

    await approveEntries(siteAdmin, [entry]);

    expect(await readEntry(entry)).toMatchObject({
      approved_by: siteAdmin.user_id,
      approved_by_name: "Tom Whitfield",
      approved_at: expect.any(String),
    });
  });

  test("a second approval changes nothing", async () => {
    const entry = await addEntry();
    await approveEntries(scenario.admin, [entry]);

    expect(await approveEntries(scenario.admin, [entry])).toEqual({ approved_count: 0 });
  });

  test.each([
    ["open", { end: null }],
    ["removed", { archived: true }],
    ["invalid", { overtime_min: 600 }],
  ])("approves none when one entry is %s", async (_name, overrides) => {
    const entries = [await addEntry(), await addEntry({ date: "2026-03-09", ...overrides })];

    await expect(approveEntries(scenario.admin, entries)).rejects.toMatchObject({
      code: "entry_not_approvable",
    });
    expect((await readEntry(entries[0])).approved_at).toBeNull();
  });

  test("refuses an overlap that the trigger has not flagged yet", async () => {
    const [entry] = [await addEntry(), await addEntry()];
    await writeDocument("timesheets", { id: entry.id, validation_error: null });

    await expect(approveEntries(scenario.admin, [entry])).rejects.toMatchObject({
      code: "entry_not_approvable",
    });
  });

  test.each([
    ["someone signed out", () => null, "signed_out"],
    ["the operative", () => operative, "permission_denied"],
    ["a guest", () => scenario.addMember("guest"), "permission_denied"],
    [
      "another site's admin",
      () => scenario.addMember("site_admin", { permissions: { site_ids: [] } }),
      "permission_denied",
    ],
    ["another company's admin", () => createAdmin({ extended_timesheets: true }), "not_found"],
    ["an admin without extended timesheets", () => createAdmin(), "extended_timesheets_required"],
    [
      "an admin of a lapsed company",
      () => createAdmin({ subscription_status: "lapsed" }),
      "subscription_lapsed",
    ],
  ])("refuses %s", async (_name, getActor, code) => {
    const entry = await createTimesheetEntry(operative, scenario.site);

    await expect(approveEntries(await getActor(), [entry])).rejects.toMatchObject({ code });
  });
});

async function createAdmin(companyOverrides) {
  return createMember(await createCompany(companyOverrides), { role: "company_admin" });
}

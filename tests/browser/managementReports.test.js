import { LATEST_EVENT_COUNT } from "@threadmark/api";
import { chooseOption, clickButton, signIn } from "@threadmark/dev/desktop/desktopActions.js";
import { getEmulatorEnvironment, getTestPorts } from "@threadmark/dev/runner/backendSettings.js";
import {
  addCalendarDays,
  addMinutes,
  getCalendarDate,
  getInstant,
  getWeekStart,
} from "@threadmark/domain";
import { buildAuditEvent } from "@threadmark/functions/src/audit/writeAuditEvent.js";
import { getDatabase } from "@threadmark/functions/src/platform/firebaseAdmin.js";
import { range } from "es-toolkit";
import { randomUUID } from "node:crypto";
import readExcelFile from "read-excel-file/node";
import {
  buildMembership,
  buildOwnerFields,
  getInstantInDays,
} from "../support/documentBuilders.js";
import {
  readDocument,
  TEST_PASSWORD,
  writeDocument,
  writeDocuments,
} from "../support/emulatorClient.js";
import { createCompany, createMember } from "../support/fixtures.js";
import { waitUntil } from "../support/waitUntil.js";
import { createReportScenario } from "./support/createReportScenario.js";
import {
  downloadBytes,
  downloadCsvRows,
  openDesktop,
  openPage,
  readTable,
} from "./support/openDesktop.js";

const FAILED_FIELDS = { outcome: "fail", answers: { closes: "fail" } };
const lastMonday = addCalendarDays(getWeekStart(getCalendarDate(getInstantInDays(0))), -7);

let scenario;
let defectPin;

function writeOwnDocument(collection, fields) {
  const { company, site, author } = scenario;
  return writeDocument(collection, {
    id: randomUUID(),
    company_id: company.id,
    site_id: site.id,
    ...buildOwnerFields(author),
    ...fields,
  });
}

async function verifyRecord(pin) {
  const page = await openDesktop(scenario.admin, "/audit");
  await page
    .getByRole("button", { name: `Verify record of ${pin.asset_ref}` })
    .first()
    .click();
  const dialog = page.getByRole("dialog");
  await dialog.getByText("Chain hash", { exact: false }).first().waitFor();
  return dialog;
}

beforeAll(async () => {
  Object.assign(process.env, getEmulatorEnvironment(getTestPorts()));
  scenario = await createReportScenario({ company: { extended_timesheets: true } });
  const { addPin, addHistory, author } = scenario;
  defectPin = await addPin({ asset_ref: "FD-1" });
  await addHistory(defectPin, { ageDays: 12, ...FAILED_FIELDS, quantity: "0.5" });
  const original = await addHistory(defectPin, { ageDays: 2, ...FAILED_FIELDS, quantity: "9" });
  await addHistory(defectPin, {
    ...FAILED_FIELDS,
    quantity: "0.5",
    supersedes_id: original.id,
    correction_reason: "Wrong length",
  });
  await addHistory(await addPin({ asset_ref: "FD-2" }), {
    outcome: "no_access",
    outcome_reason: "Resident away",
    answers: {},
  });
  await writeOwnDocument("tasks", {
    drawing_id: defectPin.drawing_id,
    pin_id: defectPin.id,
    title: "Refit the closer",
    note: "",
    assignee_id: author.user_id,
    due_at: getInstantInDays(5),
    remind_at: null,
    state: "open",
    completed_at: null,
  });
  const shift = await writeOwnDocument("timesheets", {
    user_id: author.user_id,
    start_at: getInstant(lastMonday, "08:00"),
    end_at: getInstant(lastMonday, "16:30"),
    break_min: 30,
    break_started_at: null,
    overtime_min: 60,
    travel_min: 0,
    note: "",
    archived: false,
  });
  await waitUntil(async () => (await readDocument("timesheets", shift.id)).created_by_name);
}, 120_000);

afterAll(() => getDatabase().terminate());

describe("sign-in", () => {
  test("a wrong password is refused in the spec's words", async () => {
    const page = await openPage();
    await signIn(page, scenario.admin.email, "not-the-password");
    expect(await page.getByRole("alert").innerText()).toBe("Wrong e-mail or password");
  });

  test("changing company shows none of the previous company's pins", async () => {
    const { user_id, email } = await scenario.addMember("site_admin");
    const otherCompany = await createCompany({ name: "Harbourside Homes" });
    await writeDocument(
      "memberships",
      buildMembership(otherCompany, { user_id, role: "company_admin" }),
    );
    const page = await openPage();
    await signIn(page, email, TEST_PASSWORD);
    await page.getByRole("button", { name: scenario.company.name }).click();
    await page.getByText("Alder House").waitFor();
    await clickButton(page, "Change company");
    await page.getByRole("button", { name: "Harbourside Homes" }).click();
    await page.getByText("No pins yet").waitFor();
    expect(await page.getByText("Alder House").count()).toBe(0);
  });

  test("a company whose data is in a newer format gets no report", async () => {
    const company = await createCompany({ format_version: Number.MAX_SAFE_INTEGER });
    const page = await openDesktop(await createMember(company, { role: "company_admin" }));
    expect(await page.getByRole("main").innerText()).toMatch(/^Threadmark has been updated/);
  });

  test("a lapsed company's reports stay readable", async () => {
    const company = await createCompany({ subscription_status: "lapsed" });
    const page = await openDesktop(await createMember(company, { role: "company_admin" }));
    expect(await page.getByRole("main").innerText()).toMatch(/has lapsed.*No pins yet/s);
  });
});

describe("defects", () => {
  test("a defect shows its failed check, its age from the first fail and its task", async () => {
    const page = await openDesktop(scenario.admin, "/defects");
    const [row] = await readTable(page, "Open defects");
    expect(row.join(" ")).toMatch(/FD-1.*Closes fully: failed.*12 days.*Refit the closer/);
  });

  test("a guest can export the no-access attempts", async () => {
    const page = await openDesktop(await scenario.addMember("guest"), "/defects");
    await clickButton(page, "No access");
    expect(await downloadCsvRows(page)).toMatchObject([
      { Asset: "FD-2", Reason: "Resident away", "Inspected since": "No" },
    ]);
  });
});

describe("valuation", () => {
  test("a corrected history counts once, and the rounding difference is shown", async () => {
    const page = await openDesktop(await scenario.addMember("site_admin"), "/valuation");
    const text = await page.getByRole("region", { name: "Riverside Estate" }).innerText();
    expect(text.replace(/\s+/g, " ")).toContain(
      "1 m £45.55 Sum of rates £45.55 Rounding difference +£0.01 Site total £45.56",
    );
  });

  test("the CSV's amounts add up to the histories' total", async () => {
    const rows = await downloadCsvRows(await openDesktop(scenario.admin, "/valuation"));
    expect(rows.map((row) => [row.Rate, row.Amount])).toEqual([
      ["Replace smoke seal", "45.55"],
      ["Rounding difference", "0.01"],
    ]);
  });

  test("a named period sets both dates", async () => {
    const page = await openDesktop(scenario.admin, "/valuation");
    await chooseOption(page, "Period", "Last week");
    expect(page.url()).toContain(`from=${lastMonday}&to=${addCalendarDays(lastMonday, 6)}`);
  });

  test("a guest who opens its address is sent to the overview", async () => {
    const page = await openDesktop(await scenario.addMember("guest"), "/valuation");
    await page.getByRole("heading", { name: "Overview" }).waitFor();
    expect(await page.locator("body").innerText()).not.toContain("£");
  });
});

test("the payroll CSV has a row a person when hours are shown by person", async () => {
  const page = await openDesktop(scenario.admin, "/timesheets");
  await clickButton(page, "By person");
  const [row] = await downloadCsvRows(page);
  expect(Object.values(row).slice(0, 5)).toEqual(["Zoë Łukasiewicz", "7", "1", "0", "8"]);
});

test("approved hours reach the payroll workbook", async () => {
  const page = await openDesktop(scenario.admin, "/timesheets");
  await clickButton(page, "Approve all");
  await clickButton(page, "Approve");
  await page.getByRole("dialog").waitFor({ state: "detached" });
  const [payroll] = await readExcelFile(await downloadBytes(page, "Export XLSX"));
  expect(payroll.data).toEqual([
    [
      "Person",
      "Week starting",
      "Site",
      "Standard hours",
      "Overtime hours",
      "Travel hours",
      "Total hours",
      "Approved hours",
      "Total minutes",
    ],
    ["Zoë Łukasiewicz", new Date(lastMonday), "Riverside Estate", 7, 1, 0, 8, 8, 480],
  ]);
});

describe("audit trail", () => {
  test("an operative filters and exports their pins' events", async () => {
    const page = await openDesktop(scenario.author, "/audit");
    await chooseOption(page, "Action", "History corrected");
    expect(await downloadCsvRows(page)).toMatchObject([
      { Who: "Zoë Łukasiewicz", Record: "FD-1", "Chain entry": "4" },
    ]);
  });

  describe("a period with more than a page of changes", () => {
    let admin;

    beforeAll(async () => {
      const company = await createCompany();
      admin = await createMember(company, { role: "company_admin" });
      const events = range(LATEST_EVENT_COUNT + 1).map((ageMinutes) => {
        const actor = { id: `user-${ageMinutes}`, name: `Member ${ageMinutes}` };
        const now = addMinutes(getInstantInDays(0), -ageMinutes);
        const change = { action: "rate.added", collection: "rates", document: { id: "rate" } };
        const label = `RATE-${ageMinutes}`;
        return {
          ...buildAuditEvent({ company, actor, now }, { ...change, label }),
          id: randomUUID(),
        };
      });
      await writeDocuments("auditEvents", events);
    });

    test("the latest page is shown until Show all is chosen", async () => {
      const page = await openDesktop(admin, "/audit");
      await page.getByText("The latest 50 changes").waitFor();
      await clickButton(page, "Show all");
      expect(await page.getByText(/^1 to 50 of/).innerText()).toBe("1 to 50 of 51");
    });

    test("the person filter offers someone from beyond the latest page", async () => {
      const page = await openDesktop(admin, "/audit");
      await chooseOption(page, "Person", "Member 50");
      expect((await readTable(page, "Audit trail")).join()).toContain("RATE-50");
    });

    test("a search finds a change from beyond the latest page", async () => {
      const page = await openDesktop(admin, "/audit?search=RATE-50");
      expect(await readTable(page, "Audit trail")).toHaveLength(1);
    });

    test("an export holds the whole period", async () => {
      expect(await downloadCsvRows(await openDesktop(admin, "/audit"))).toHaveLength(51);
    });
  });

  test("Verify record confirms an intact record against an issued hash", async () => {
    const dialog = await verifyRecord(defectPin);
    await dialog
      .getByRole("textbox")
      .fill((await readDocument("auditEvents", `${defectPin.id}_3`)).hash);
    expect(await dialog.innerText()).toMatch(/The record of FD-1 is intact.*It matches entry 3/s);
  });

  test("Verify record names a history that was altered with the Admin SDK", async () => {
    const pin = await scenario.addPin({ asset_ref: "FD-3" });
    const history = await scenario.addHistory(pin, { answers: { closes: "pass", gap: "4" } });
    await getDatabase().doc(`histories/${history.id}`).update({ "answers.gap": "3" });
    const dialog = await verifyRecord(pin);
    expect(await dialog.getByRole("alert").innerText()).toMatch(
      /The history by Zoë Łukasiewicz of .* \(entry 2\) has been altered/,
    );
  });
});

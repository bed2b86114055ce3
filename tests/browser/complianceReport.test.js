import {
  chooseOption,
  clickButton,
  goToReport,
  signIn,
} from "@threadmark/dev/desktop/desktopActions.js";
import { addCalendarDays, getCalendarDate } from "@threadmark/domain";
import { unzipSync } from "fflate";
import { createHash, randomUUID } from "node:crypto";
import readExcelFile from "read-excel-file/node";
import { getInstantInDays } from "../support/documentBuilders.js";
import { readDocument, TEST_PASSWORD, writeDocument } from "../support/emulatorClient.js";
import { buildMessage } from "../support/messageFixtures.js";
import { writeObject } from "../support/objectStoreClient.js";
import { readPdfPages, readPdfText } from "../support/readPdfPages.js";
import { runCommandAs } from "../support/runCommandAs.js";
import { createReportScenario } from "./support/createReportScenario.js";
import { downloadBytes, downloadCsvRows, openDesktop, readAssets } from "./support/openDesktop.js";

const QUERY_URL_PATTERN = /documents:runQuery/;
const getDateInDays = (dayCount) => addCalendarDays(getCalendarDate(getInstantInDays(0)), dayCount);
const openCompliance = (member, search = "") => openDesktop(member, `/compliance${search}`);
const downloadPdf = (page) => downloadBytes(page, "Export PDF", "Download PDF");
const downloadArchive = async (page) =>
  unzipSync(await downloadBytes(page, "Handover archive", "Download archive"));

let scenario;
let defectPin;

async function addDocument(title, site_id) {
  const id = randomUUID();
  const company_id = scenario.company.id;
  const file_path = `${company_id}/documents/${id}/file-1.pdf`;
  await writeObject(file_path, Buffer.from(title));
  const fields = { title, file_path, version: 1, earlier_versions: [], archived: false };
  await writeDocument("documents", { id, company_id, site_id, ...fields });
}

beforeAll(async () => {
  scenario = await createReportScenario();
  const { addPin, addHistory, admin, site } = scenario;
  defectPin = await addPin({ asset_ref: "FD-2" });
  await addHistory(defectPin, { ageDays: 60 });
  await addHistory(defectPin, {
    ageDays: 3,
    outcome: "fail",
    answers: { closes: "fail", gap: "6", notes: "=1+1" },
    photos: ["uploaded", "pending"],
    quantity: "2",
  });
  await addHistory(await addPin({ asset_ref: "FD-10" }), {
    ageDays: 200,
    created_by: admin.user_id,
  });
  await addPin({ asset_ref: "FD-11" });
  const otherScope = await scenario.addOtherSite();
  await addPin({ asset_ref: "SCHOOL-1", ...otherScope });

  await addDocument("Door certificate", site.id);
  await addDocument("Insurance", null);
  await addDocument("School permit", otherScope.site_id);
}, 120_000);

describe("filters", () => {
  test("an overview figure opens exactly its pins", async () => {
    const page = await openDesktop(scenario.admin);
    await page.getByRole("link", { name: "Alder House, Overdue: 1" }).click();
    expect(await readAssets(page, 1)).toEqual(["FD-10"]);
  });

  test("a month's bar on the overview opens exactly its pins", async () => {
    const page = await openDesktop(scenario.admin);
    await page.getByRole("link", { name: /^Due in \w+ \d{4}: 1 pin$/ }).click();
    expect(await readAssets(page, 1)).toEqual(["FD-2"]);
  });

  test("the overview leaves out the pins of an archived site", async () => {
    const { admin, site, addPin } = await createReportScenario();
    await addPin();
    await runCommandAs(admin, "setLocationArchived", {
      collection: "sites",
      id: site.id,
      archived: true,
    });
    const page = await openDesktop(admin);
    expect(await page.getByRole("main").innerText()).toContain("No pins yet");
  });

  test("filters survive a reload", async () => {
    const page = await openCompliance(scenario.admin);
    await chooseOption(page, "Site", "Riverside Estate");
    await chooseOption(page, "Status", "Not inspected");
    await page.reload();
    expect(await readAssets(page, 1)).toEqual(["FD-11"]);
  });

  test("choosing another site clears the building", async () => {
    const page = await openCompliance(scenario.admin);
    await chooseOption(page, "Building", "Alder House, Riverside Estate");
    await chooseOption(page, "Site", "Moorfield School");
    expect(await readAssets(page, 1)).toEqual(["SCHOOL-1"]);
  });

  test("the inspector filter lists the pins that the person inspected", async () => {
    const page = await openCompliance(scenario.admin);
    await clickButton(page, "More filters");
    await chooseOption(page, "Inspector", "Priya Shah");
    expect(await readAssets(page, 1)).toEqual(["FD-10"]);
  });

  test("as at a past date, a pin that has since failed is compliant", async () => {
    const page = await openCompliance(scenario.admin, "?status=compliant");
    await clickButton(page, "More filters");
    await page.getByRole("textbox", { name: "As at" }).fill(getDateInDays(-30));
    expect(await readAssets(page, 2)).toEqual(["FD-2", "FD-10"]);
  });

  test("the keyboard sorts the table and opens a pin", async () => {
    const page = await openCompliance(scenario.author);
    await page.getByRole("columnheader", { name: "Next due" }).press("Enter");
    await page.locator("th[aria-sort=ascending]").waitFor();
    for (const key of ["Tab", "ArrowDown", "Enter"]) await page.keyboard.press(key);
    await page.waitForURL(/pin_id/);
    const panel = page.getByRole("complementary", { name: /^Pin/ });
    await panel.getByText("6 mm, above the 4 mm limit").waitFor();
    expect(await panel.getByRole("heading").first().innerText()).toBe("FD-2");
  });

  test("a failed read offers Retry, which recovers", async () => {
    const page = await openCompliance(scenario.admin);
    await page.route(QUERY_URL_PATTERN, (route) => route.abort());
    await clickButton(page, "Refresh");
    await page.getByText("This did not load").waitFor();
    await page.unroute(QUERY_URL_PATTERN);
    await clickButton(page, "Retry");
    expect(await readAssets(page, 4)).toHaveLength(4);
  });

  test("Retry also loads the filters of a page that never loaded", async () => {
    const page = await openDesktop(scenario.admin);
    await page.route(QUERY_URL_PATTERN, (route) => route.abort());
    await goToReport(page, "Compliance report");
    await page.getByText("This did not load").waitFor();
    await page.unroute(QUERY_URL_PATTERN);
    await clickButton(page, "Retry");
    await chooseOption(page, "Building", "Main block, Moorfield School");
    expect(await readAssets(page, 1)).toEqual(["SCHOOL-1"]);
  });
});

describe("exports", () => {
  test("the CSV holds exactly the filtered pins, with a formula kept as text", async () => {
    const page = await openCompliance(scenario.admin, "?status=defect");
    expect(await downloadCsvRows(page)).toMatchObject([
      { Asset: "FD-2", Inspector: "Zoë Łukasiewicz", "Routine door check: Notes": "'=1+1" },
    ]);
  });

  test("the XLSX has a sheet of typed answers for the template", async () => {
    const sheets = await readExcelFile(
      await downloadBytes(await openCompliance(scenario.admin), "XLSX"),
    );
    expect(sheets.map(({ sheet }) => sheet)).toEqual(["Pins", "Routine door check", "About"]);
    expect(sheets[1].data[1]).toEqual(
      expect.arrayContaining(["FD-2", expect.any(Date), 6, "=1+1"]),
    );
  });

  test("the PDF prints a pin's answers, photo, missing photo and chain hash, and no price", async () => {
    const page = await openCompliance(scenario.admin, "?status=defect");
    const recordPage = (await readPdfPages(await downloadPdf(page))).at(-1);
    const { chain_hash } = await readDocument("pins", defectPin.id);
    expect(recordPage.text).toMatch(
      new RegExp(`Zoë Łukasiewicz.*6 mm, above the 4 mm limit.*Photo missing.*${chain_hash}`),
    );
    expect(recordPage.imageCount).toBe(2);
    expect(recordPage.text).not.toContain("£");
  });

  test("a pin's own PDF has no other pin", async () => {
    const page = await openCompliance(scenario.author, `?pin_id=${defectPin.id}`);
    const text = await readPdfText(await downloadBytes(page, "Pin PDF"));
    expect(new Set(text.match(/FD-\d+/g))).toEqual(new Set(["FD-2"]));
  });

  test("the PDF has prices when an admin asks for them", async () => {
    const page = await openCompliance(await scenario.addMember("site_admin"));
    await clickButton(page, "Export PDF");
    await page.getByLabel("Include prices").check();
    expect(await readPdfText(await downloadBytes(page, "Download PDF"))).toContain("£91.10");
  });

  test("a photo that cannot be downloaded fails the export instead of being called missing", async () => {
    const page = await openCompliance(scenario.admin);
    await page.context().route(/original\.jpg/, (route) => route.abort());
    await clickButton(page, "Export PDF");
    await clickButton(page, "Download PDF");
    expect(await page.getByRole("alert").innerText()).toContain("nothing was exported");
  });

  test("Cancel ends the export's worker", async () => {
    const page = await openCompliance(scenario.admin);
    await page.context().route(/original\.jpg/, () => {});
    const workerStart = page.waitForEvent("worker");
    await clickButton(page, "Export PDF");
    await clickButton(page, "Download PDF");
    const workerEnd = (await workerStart).waitForEvent("close");
    await clickButton(page, "Cancel");
    await workerEnd;
    expect(await page.getByRole("dialog").count()).toBe(0);
  });

  test("the handover archive's manifest has the hash of every other file", async () => {
    const { "manifest.json": manifestBytes, ...entries } = await downloadArchive(
      await openCompliance(await scenario.addMember("site_admin")),
    );
    const manifest = JSON.parse(Buffer.from(manifestBytes));
    const hashes = Object.entries(entries).map(([path, bytes]) => ({
      path,
      sha256: createHash("sha256").update(bytes).digest("hex"),
    }));
    expect(manifest.files).toMatchObject(hashes);
    expect(Object.keys(entries)).toEqual([
      "Compliance report.pdf",
      "Compliance report.xlsx",
      "record.json",
      "Plans/Floor 4/General arrangement/Revision 1.png",
      "Plans/Floor 4/General arrangement/Revision 1 as uploaded.png",
      expect.stringMatching(/^Media\/Floor 4\/FD-2\/.*\.jpg$/),
      "Documents/Insurance/Version 1.pdf",
      "Documents/Door certificate/Version 1.pdf",
    ]);
    expect(manifest.missing_files).toHaveLength(1);
  });
});

describe("a pin's whole record", () => {
  let guest;

  beforeAll(async () => {
    const { admin, addPin, addHistory, addMember } = await createReportScenario();
    const pin = await addPin({ asset_ref: "FD-7" });
    await addHistory(pin, { answers: { closes: "pass", gap: "3" } });
    const threadScope = { ...pin, pin_id: pin.id };
    const message = buildMessage({ site: threadScope, author: admin }, { body: "Door replaced" });
    await writeDocument("messages", message);
    await runCommandAs(admin, "setPinArchived", { pin_id: pin.id, archived: true });
    guest = await addMember("guest");
  });

  async function openArchivedPin() {
    const page = await openDesktop(guest, "/audit");
    await page.getByRole("button", { name: "FD-7", exact: true }).first().click();
    await page.getByRole("region", { name: "Histories" }).waitFor();
    return page;
  }

  test("a guest opens an archived pin's messages and answers from the audit trail", async () => {
    const dialog = (await openArchivedPin()).getByRole("dialog");
    expect(await dialog.innerText()).toMatch(/Archived.*Door replaced.*3 mm/s);
  });

  test("its PDF prints the answers, messages and changes", async () => {
    const text = await readPdfText(await downloadBytes(await openArchivedPin(), "Pin PDF"));
    expect(text).toMatch(/3 mm.*Door replaced.*Pin archived/s);
  });
});

describe("roles", () => {
  test.each([
    ["site_admin", ["Valuation", "Timesheets"]],
    ["operative", []],
    ["guest", []],
  ])("the %s role sees only its site's pins and its own reports", async (role, adminTitles) => {
    const page = await openCompliance(await scenario.addMember(role));
    expect(await readAssets(page, 3)).toEqual(["FD-2", "FD-10", "FD-11"]);
    expect(await page.getByRole("navigation").getByRole("link").allInnerTexts()).toEqual([
      "Overview",
      "Compliance report",
      "Defects",
      ...adminTitles,
      "Audit trail",
    ]);
  });

  test("a guest finds no price in the report or in any file", async () => {
    const page = await openCompliance(await scenario.addMember("guest"));
    await page.getByText("6 mm, above the 4 mm limit").waitFor();
    const archive = await downloadArchive(page);
    await clickButton(page.getByRole("dialog").locator(".actions"), "Close");
    const csvRows = await downloadCsvRows(page);
    await clickButton(page, "Export PDF");
    const texts = [
      await page.locator("body").innerText(),
      await readPdfText(archive["Compliance report.pdf"]),
      JSON.stringify(await readExcelFile(Buffer.from(archive["Compliance report.xlsx"]))),
      JSON.stringify(csvRows),
      String(Buffer.from(archive["record.json"])),
    ];
    expect(texts.join()).not.toMatch(/£|\b45\.55\b(?!\d)|\b91\.1|price|FD-SEAL|SCHOOL-1/i);
  });

  test("a guest who signs in after an admin sees none of the admin's rows", async () => {
    const page = await openCompliance(scenario.admin);
    await clickButton(page, "Logout");
    await signIn(page, (await scenario.addMember("guest")).email, TEST_PASSWORD);
    expect(await readAssets(page, "\\d+")).toEqual(["FD-2", "FD-10", "FD-11"]);
  });
});

import { addCalendarDays } from "@threadmark/domain";
import { kebabCase } from "es-toolkit";
import path from "node:path";
import * as actions from "../../desktop/desktopActions.js";
import { buildDesktop, serveDesktopBuild } from "../../desktop/serveDesktopBuild.js";
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from "../../testLogins.js";
import { FAULT_SCENES } from "../desktopFaultScenes.js";
import { QUERY_URL_PATTERN, reloadWithReplacement, reloadWithRoute } from "../desktopRoutes.js";

const { chooseOption, clickButton, goToReport, openReport, startDownload, waitUntilLoaded } =
  actions;

const REPORT_TITLES = [
  "Overview",
  "Compliance report",
  "Defects",
  "Valuation",
  "Timesheets",
  "Audit trail",
];
const TABLET_VIEWPORT = { width: 1024, height: 768 };
// As wide as a 1440 px window at 200% zoom, and tall enough to show a page without scrolling.
const ZOOMED_VIEWPORT = { width: 720, height: 1200 };
const NARROW_VIEWPORTS = [{ width: 1280, height: 720 }, ZOOMED_VIEWPORT, TABLET_VIEWPORT];
const NAME_FIELD_PATTERN =
  /("(name|title|description|entity_label|asset_ref|\w+_name)":\s*\{\s*"stringValue":\s*"[^"\\]*)"/g;

async function saveDownload({ page, outputDirectory }, buttonName, fileName) {
  const download = await startDownload(page, buttonName);
  await download.saveAs(path.join(outputDirectory, fileName));
}

async function captureReports({ page, capture }, suffix) {
  for (const title of REPORT_TITLES) {
    await openReport(page, title);
    await capture(`${title} ${suffix}`);
  }
}

async function captureNarrowReports({ page, capture }, suffix) {
  for (const viewport of NARROW_VIEWPORTS) {
    await page.setViewportSize(viewport);
    await captureReports({ page, capture }, `${suffix} ${viewport.width}`);
  }
}

async function captureComplianceStates({ page, capture, outputDirectory }) {
  await openReport(page, "Compliance report");
  await chooseOption(page, "Site", "Riverside Estate");
  await chooseOption(page, "Building", "Alder House");
  await chooseOption(page, "Floor", "Floor 4");
  await page.getByRole("cell", { name: "FD-402" }).click();
  await page.getByRole("heading", { name: "FD-402" }).waitFor();
  await capture("compliance filtered");
  await page
    .getByRole("button", { name: /Captured/ })
    .first()
    .click();
  await capture("compliance photo");
  await page.keyboard.press("Escape");
  await clickButton(page, "Whole record");
  await capture("whole record");
  await page.keyboard.press("Escape");
  await clickButton(page, "Verify record");
  await capture("verify record");
  await page.keyboard.press("Escape");
  await clickButton(page, "Handover archive");
  await capture("handover options");
  await saveDownload({ page, outputDirectory }, "Download archive", "handover.zip");
  await clickButton(page, "Export PDF");
  await capture("pdf options");
  await saveDownload({ page, outputDirectory }, "Download PDF", "compliance-report.pdf");
  await clickButton(page, "More filters");
  await page
    .getByRole("textbox", { name: "As at" })
    .fill(addCalendarDays(new Date().toJSON(), -40));
  await page.getByText("This is the position").waitFor();
  await capture("compliance as at");
  await clickButton(page, "Calendar for Inspected from");
  await capture("compliance calendar");
  await page.keyboard.press("Escape");

  await page.route(QUERY_URL_PATTERN, () => {});
  await clickButton(page, "XLSX");
  await capture("export progress");
  await clickButton(page, "Cancel");
  await page.route(QUERY_URL_PATTERN, (route) => route.abort());
  await clickButton(page, "XLSX");
  await page.getByRole("alert").waitFor();
  await capture("export error");
}

async function captureDetails({ page, capture }) {
  await clickButton(page, "Discipline");
  await capture("overview by discipline");
  await openReport(page, "Defects");
  await clickButton(page, "No access");
  await capture("defects no access");
  for (const title of ["Valuation", "Timesheets"]) {
    await openReport(page, title);
    await page.locator(".p-row-toggler").first().click();
    await capture(`${title} expanded`);
  }
  await clickButton(page, "By person");
  await capture("timesheets by person");
  await clickButton(page, "Approve all");
  await capture("timesheets approval");
  await clickButton(page, "Cancel");
  await captureNarrowReports({ page, capture }, "");
}

function lengthenName(_match, field, fieldName) {
  return fieldName === "asset_ref"
    ? `${field}/NORTHWING/RISER/000123"`
    : `${field} of the Wolverhampton and South Staffordshire district"`;
}

async function captureLongNames({ page, capture, outputDirectory }) {
  await reloadWithReplacement(page, NAME_FIELD_PATTERN, lengthenName);
  await captureReports({ page, capture }, "long");
  await captureNarrowReports({ page, capture }, "long");
  await openReport(page, "Compliance report");
  await clickButton(page, "More filters");
  await capture("compliance more filters long 1024");
  await saveDownload({ page, outputDirectory }, "Pin PDF", "pin-long.pdf");
  await clickButton(page, "Whole record");
  await capture("whole record long 1024");
  await page.setViewportSize(ZOOMED_VIEWPORT);
  await capture("whole record long 720");
}

async function captureGuestReports({ page, capture }) {
  for (const title of await page.getByRole("navigation").getByRole("link").allInnerTexts()) {
    await openReport(page, title);
    await capture(`${title} guest`);
  }
}

const SCENES = [
  { login: "companyAdmin", run: (scene) => captureReports(scene, "") },
  { login: "companyAdmin", run: captureComplianceStates },
  { login: "companyAdmin", run: captureDetails },
  { login: "emptyAdmin", run: (scene) => captureReports(scene, "empty") },
  { login: "companyAdmin", run: captureLongNames },
  { login: "guest", run: captureGuestReports },
  ...FAULT_SCENES,
  { login: "lapsedAdmin", run: ({ capture }) => capture("overview lapsed") },
  {
    login: "companyAdmin",
    async run(scene) {
      await reloadWithRoute(scene.page, (route) => route.abort());
      await captureReports(scene, "error");
    },
  },
  {
    login: "companyAdmin",
    async run({ page, capture }) {
      await reloadWithRoute(page, () => {});
      for (const title of REPORT_TITLES) {
        await goToReport(page, title);
        await capture(`${title} loading`, { isLoading: true });
      }
    },
  },
  {
    async run({ page, capture }) {
      await capture("sign in");
      await clickButton(page, "Forgot your password?");
      await page.getByLabel("E-mail").fill(TEST_LOGINS.consultant.email);
      await clickButton(page, "Send link");
      await page.getByText("a link is on its way").waitFor();
      await capture("password reset");
      await clickButton(page, "Back to sign in");
      await actions.signIn(page, TEST_LOGINS.consultant.email, "wrong");
      await page.getByRole("alert").waitFor();
      await capture("sign in refused");
      await actions.signIn(page, TEST_LOGINS.consultant.email, TEST_LOGIN_PASSWORD);
      await page.getByRole("heading", { name: "Choose a company" }).waitFor();
      await capture("company picker");
      await page.route(QUERY_URL_PATTERN, (route) => route.abort());
      await page.reload();
      await page.getByText("This did not load").waitFor();
      await capture("company picker error");
      await page.route(QUERY_URL_PATTERN, (route) => route.fulfill({ json: [] }));
      await clickButton(page, "Retry");
      await page.getByText("You are not in a company").waitFor();
      await capture("company picker empty");
    },
  },
];

async function captureScene({ login, run }, { browser, url, outputDirectory }) {
  const page = await browser.newPage({ viewport: actions.DESKTOP_VIEWPORT, locale: "en-GB" });

  async function capture(name, { isLoading = false } = {}) {
    if (!isLoading) {
      await page.waitForFunction(
        () =>
          !document.querySelector(".p-skeleton") &&
          [...document.querySelectorAll(".stored-image")].every(
            (box) => box.querySelector("img")?.complete,
          ),
      );
    }
    const filePath = path.join(outputDirectory, `${kebabCase(name)}.png`);
    await page.screenshot({ path: filePath, animations: "disabled" });
  }

  await page.goto(url);
  await page.getByLabel("E-mail").waitFor();
  if (login) {
    await actions.signIn(page, TEST_LOGINS[login].email, TEST_LOGIN_PASSWORD);
    await waitUntilLoaded(page);
  }
  await run({ page, capture, outputDirectory });
  await page.close();
}

export async function captureOwnPages({ browser, ports, outputDirectory }) {
  await buildDesktop(ports);
  const { url, stop } = await serveDesktopBuild(ports);
  try {
    for (const scene of SCENES) await captureScene(scene, { browser, url, outputDirectory });
  } finally {
    await stop();
  }
}

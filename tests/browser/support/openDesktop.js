import {
  DESKTOP_VIEWPORT,
  signIn,
  startDownload,
  waitUntilLoaded,
} from "@threadmark/dev/desktop/desktopActions.js";
import { serveDesktopBuild } from "@threadmark/dev/desktop/serveDesktopBuild.js";
import { getTestPorts } from "@threadmark/dev/runner/backendSettings.js";
import { launchChromium } from "@threadmark/dev/screenshots/launchChromium.js";
import fs from "node:fs/promises";
import Papa from "papaparse";
import { TEST_PASSWORD } from "../../support/emulatorClient.js";

// Importing this module serves the desktop build and starts Chromium for the test file. Every test
// fails on an uncaught error in a page, or on a request to any host but the loopback interface.
let site;
let browser;
const faults = [];

beforeAll(async () => {
  [site, browser] = await Promise.all([serveDesktopBuild(getTestPorts()), launchChromium()]);
});

afterEach(async () => {
  await Promise.all(browser.contexts().map((context) => context.close()));
  if (faults.length > 0) throw new Error(faults.splice(0).join("\n"));
});

afterAll(() => Promise.all([browser.close(), site.stop()]));

export async function openPage(url = site.url, options = { viewport: DESKTOP_VIEWPORT }) {
  const context = await browser.newContext(options);
  context.on("weberror", (webError) => faults.push(webError.error().stack));
  context.on("request", (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith("http") && hostname !== "127.0.0.1")
      faults.push(`Request to ${hostname}`);
  });
  const page = await context.newPage();
  await page.goto(url);
  return page;
}

/** A page signed in as `member`, on the report at `route`. */
export async function openDesktop(member, route = "/") {
  const page = await openPage(`${site.url}#${route}`);
  await signIn(page, member.email, TEST_PASSWORD);
  await waitUntilLoaded(page);
  return page;
}

/** The text of each cell of each body row of the table called `name`. */
export function readTable(page, name) {
  return page
    .getByRole("table", { name, exact: true })
    .evaluate((table) =>
      [...table.tBodies[0].rows].map((row) =>
        [...row.cells].map((cell) => cell.innerText.replace(/\s+/g, " ").trim()),
      ),
    );
}

/** The asset references in the compliance report, once it says that `pinCount` match. */
export async function readAssets(page, pinCount) {
  await page.getByText(new RegExp(`^${pinCount} pins? match`)).waitFor();
  return (await readTable(page, "Pins")).map(([asset]) => asset);
}

export async function downloadBytes(page, ...buttonNames) {
  const download = await startDownload(page, ...buttonNames);
  return fs.readFile(await download.path());
}

export async function downloadCsvRows(page) {
  return Papa.parse(String(await downloadBytes(page, "CSV")), { header: true }).data;
}

import { getTestPorts } from "@threadmark/dev/runner/backendSettings.js";
import { exportPreview, servePreview } from "@threadmark/dev/screenshots/browserPreview.js";
import { createPhoneDriver } from "@threadmark/dev/screenshots/createPhoneDriver.js";
import { VARIANTS } from "@threadmark/dev/screenshots/variants.js";
import { listDocuments, readDocument, TEST_PASSWORD } from "../support/emulatorClient.js";
import { readPdfPages } from "../support/readPdfPages.js";
import { waitUntil } from "../support/waitUntil.js";
import { createReportScenario } from "./support/createReportScenario.js";
import { downloadBytes, openDesktop, openPage } from "./support/openDesktop.js";

const BUNDLE_TIMEOUT_MS = 300_000;
const JOURNEY_TIMEOUT_MS = 180_000;

let preview;

beforeAll(async () => {
  await exportPreview((start) => start());
  preview = await servePreview();
}, BUNDLE_TIMEOUT_MS);

afterAll(() => preview.stop());

async function submitOnPhone({ author, company }) {
  const url = `${preview.url}/?port=${getTestPorts().auth}`;
  const phone = createPhoneDriver(await openPage(url, { viewport: VARIANTS.light.viewport }));
  await phone.type("E-mail", author.email);
  await phone.type("Password", TEST_PASSWORD);
  await phone.tapEach("Sign in", company.name, "Sites", "Riverside Estate", "Alder House");
  await phone.tapEach("Floor 4", "Start a round", /^Start with/, "Closes fully: Fail");
  await phone.type("Head gap", "6,5");
  await phone.type("Notes", "Closer arm is loose");
  await phone.tapEach("Add to Photos and video", "Take photo", "Keep");
  await phone.waitFor("1 of 20");
  await phone.tap(/^Submit/);
}

test(
  "a history from the phone's form is printed in the PDF with its photo",
  async () => {
    const scenario = await createReportScenario();
    const pin = await scenario.addPin();
    await submitOnPhone(scenario);
    await waitUntil(async () => {
      const [media] = await listDocuments("media", { pin_id: pin.id });
      return media?.upload_state === "uploaded" && media.is_latest;
    });

    const page = await openDesktop(await scenario.addMember("guest"), "/compliance");
    const pages = await readPdfPages(await downloadBytes(page, "Export PDF", "Download PDF"));

    const { chain_hash } = await readDocument("pins", pin.id);
    const expectedTexts = [
      "Defect",
      "FD-401",
      "Zoë Łukasiewicz",
      "Closes fully Fail",
      "6.5 mm, above the 4 mm limit",
      "Closer arm is loose",
      "Captured",
      chain_hash,
    ];
    expect(pages.at(-1)).toEqual({
      text: expect.stringMatching(expectedTexts.join(".*")),
      imageCount: 2,
    });
  },
  JOURNEY_TIMEOUT_MS,
);

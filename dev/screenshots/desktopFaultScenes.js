import { clickButton, openReport } from "../desktop/desktopActions.js";
import { QUERY_URL_PATTERN, reloadWithReplacement } from "./desktopRoutes.js";

const FORMAT_VERSION_PATTERN = /("format_version":\s*\{\s*"integerValue":\s*)"\d+"/g;
const NO_VALIDATION_ERROR_PATTERN = /"validation_error":\s*\{\s*"nullValue":[^}]*\}/g;
const ASSET_REF_PATTERN = /"asset_ref":\s*\{[^}]*\}/g;

async function openFailedDoor(page) {
  await openReport(page, "Compliance report");
  await page.getByLabel("Asset", { exact: true }).fill("FD-402");
  await page.getByRole("heading", { name: "FD-402" }).waitFor();
}

async function captureReloadNotices({ page, capture }) {
  await reloadWithReplacement(page, ASSET_REF_PATTERN, '"asset_ref": { "mapValue": {} }');
  await page.getByRole("link", { name: "Compliance report" }).click();
  await page.getByText("This page could not be shown").waitFor();
  await capture("page failure");
  await reloadWithReplacement(page, FORMAT_VERSION_PATTERN, '$1"999"');
  await page.getByText("Threadmark has been updated").waitFor();
  await capture("reload notice");
}

async function captureAlteredRecord({ page, capture }) {
  await reloadWithReplacement(page, "Closer arm", "Nothing");
  await openFailedDoor(page);
  await clickButton(page, "Verify record");
  await page.getByLabel("Compare with the chain hash").fill("0".repeat(64));
  await capture("verify record altered");
}

async function captureMissingFiles({ page, capture }) {
  const headers = { "Access-Control-Allow-Origin": "*" };
  await page.context().route(/X-Amz-Signature/, (route) => route.fulfill({ status: 404, headers }));
  await openFailedDoor(page);
  await clickButton(page, "Pin PDF");
  await page.getByText("Your export is saved").waitFor();
  await capture("export with missing files");
  await page.keyboard.press("Escape");
  await clickButton(page, "Whole record");
  await capture("whole record with missing files");
}

async function captureUnreadRecord({ page, capture }) {
  await openFailedDoor(page);
  await capture("compliance one pin");
  await page.route(QUERY_URL_PATTERN, (route) => route.abort());
  await clickButton(page, "Whole record");
  await page.getByText("This did not load").waitFor();
  await capture("whole record error");
  await page.route(QUERY_URL_PATTERN, () => {});
  await clickButton(page, "Retry");
  await capture("whole record loading", { isLoading: true });
}

async function captureRejectedWork({ page, capture }) {
  const rejection = '"validation_error": { "stringValue": "unknown_rate" }';
  await reloadWithReplacement(page, NO_VALIDATION_ERROR_PATTERN, rejection);
  await openReport(page, "Valuation");
  await capture("valuation rejected work");
}

/** The desktop's states that need damaged data or a failed request. */
export const FAULT_SCENES = [
  captureReloadNotices,
  captureAlteredRecord,
  captureMissingFiles,
  captureUnreadRecord,
  captureRejectedWork,
].map((run) => ({ login: "companyAdmin", run }));

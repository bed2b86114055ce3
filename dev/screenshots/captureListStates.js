import {
  LISTENER_URL_PATTERN,
  QUERY_URL_PATTERN,
  SERVER_ERROR_RESPONSE,
} from "./interceptReads.js";

/**
 * Taps `controlName` and captures the list that it opens as loading, failed and offline. The list
 * must not be on the phone yet. No list loads afterwards, so this ends a scene.
 */
export async function captureListStates(phone, controlName, captureName) {
  let failQueries;
  const failure = new Promise((resolve) => (failQueries = resolve));
  await phone.page.route(LISTENER_URL_PATTERN, () => {});
  await phone.page.route(QUERY_URL_PATTERN, async (route) => {
    // The connection check names no company, and is answered so that the app stays online.
    if (!route.request().postData().includes("company_id")) return route.continue();
    await failure;
    return route.fulfill(SERVER_ERROR_RESPONSE);
  });

  await phone.tap(controlName);
  await phone.capture(`${captureName} loading`);
  failQueries();
  await phone.waitFor("Retry");
  await phone.capture(`${captureName} error`);
  await phone.goOffline();
  await phone.waitFor(/^Offline/);
  await phone.capture(`${captureName} offline`);
}

import { replaceInResponses } from "./replaceInResponses.js";

export const QUERY_URL_PATTERN = /documents:runQuery/;

/** Reloads with every list query handed to `handleRoute`, except the one that opens the company. */
export async function reloadWithRoute(page, handleRoute) {
  await page.route(QUERY_URL_PATTERN, (route) =>
    route.request().postData().includes('"memberships"') ? route.continue() : handleRoute(route),
  );
  await page.reload();
}

/** Reloads with `pattern` replaced in every response from Firestore. */
export async function reloadWithReplacement(page, pattern, replacement) {
  await replaceInResponses({ page }, pattern, replacement);
  await page.reload();
}

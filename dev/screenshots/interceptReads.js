export const QUERY_URL_PATTERN = /documents:runQuery/;
export const LISTENER_URL_PATTERN = /Listen\/channel/;
// The SDK reports a 500 as it does a dead link, so the error is an exhausted quota.
export const SERVER_ERROR_RESPONSE = {
  status: 429,
  headers: { "Access-Control-Allow-Origin": "*" },
  json: { error: { code: 429, status: "RESOURCE_EXHAUSTED", message: "Quota exceeded" } },
};
export const DENIED_RESPONSE = {
  status: 403,
  headers: SERVER_ERROR_RESPONSE.headers,
  json: { error: { code: 403, status: "PERMISSION_DENIED", message: "Permission denied" } },
};

/** Passes the app's one-off reads by id in `collection` to `handleRoute`. */
export const interceptDocumentReads = ({ page }, collection, handleRoute) =>
  page.route(/documents:batchGet/, (route) =>
    route.request().postData().includes(`/${collection}/`) ? handleRoute(route) : route.fallback(),
  );

/** Listeners get no answer either, since they would otherwise bring the same documents. */
async function interceptQueries({ page }, collection, handleRoute) {
  await page.route(LISTENER_URL_PATTERN, () => {});
  await page.route(QUERY_URL_PATTERN, (route) => {
    const query = route.request().postDataJSON()?.structuredQuery;
    return query?.from[0].collectionId === collection ? handleRoute(route) : route.fallback();
  });
}

/** Leaves the app's reads of `collection` unanswered, for a loading state. */
export const stallReads = (phone, collection) => interceptQueries(phone, collection, () => {});

/** Answers the app's reads of `collection` with a server error. */
export const failReads = (phone, collection) =>
  interceptQueries(phone, collection, (route) => route.fulfill(SERVER_ERROR_RESPONSE));

/** Answers the app's reads of `collection` with no documents. */
export const emptyReads = (phone, collection) =>
  interceptQueries(phone, collection, (route) =>
    route.fulfill({ headers: SERVER_ERROR_RESPONSE.headers, json: [] }),
  );

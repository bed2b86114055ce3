import * as queries from "@threadmark/api/queries/index.js";

/** Each stored list as `{ header, request }`, without its rows. `isKeyIncluded` is optional. */
export async function listStoredRequests(repository, membership, isKeyIncluded) {
  const headers = await repository.listHeaders(isKeyIncluded);
  return headers.map((header) => {
    const query = Object.values(queries).find(({ name }) => name === header.query_name);
    return { header, request: { query, params: header.params, membership } };
  });
}

import pLimit from "p-limit";

const MAX_CONCURRENT_READS = 8;

/**
 * Returns `readList(query, params)`, which resolves with the rows that the member may read and
 * keeps them in `queryClient`. No read starts once `signal` is aborted.
 */
export function createListReader({ api, membership, queryClient, signal }) {
  const limit = pLimit(MAX_CONCURRENT_READS);
  return function readList(query, params = {}) {
    return queryClient.fetchQuery({
      queryKey: ["list", query.name, params],
      queryFn: () =>
        limit(async () => {
          signal?.throwIfAborted();
          return (await api.readList({ query, params, membership })).rows;
        }),
    });
  };
}

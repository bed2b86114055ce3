import { QueryClient } from "@tanstack/react-query";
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

/** A `readList` with a cache of its own, so that the lists are all read now, and agree. */
export function createFreshListReader({ api, membership }, signal) {
  // With no collection timer, the cache is freed together with the reader.
  const queries = { staleTime: Infinity, gcTime: Infinity, networkMode: "always" };
  const queryClient = new QueryClient({ defaultOptions: { queries } });
  return createListReader({ api, membership, queryClient, signal });
}

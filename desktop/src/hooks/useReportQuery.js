import { useQuery, useQueryClient } from "@tanstack/react-query";
import { createListReader } from "../data/createListReader.js";
import { readCatalog } from "../data/readCatalog.js";
import { useSession } from "./useSession.js";

/** The query of `readData(readList, params)`. Pages share the lists that it reads. */
export function useReportQuery(name, readData, params = {}, options = {}) {
  const { api, membership, timeZone, today } = useSession();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [name, params, today],
    queryFn: () =>
      readData(createListReader({ api, membership, queryClient }), { ...params, timeZone, today }),
    ...options,
  });
}

/** The result of `readCatalog` for `siteIds`, or undefined until it has loaded. */
export function useCatalog(siteIds) {
  return useReportQuery("catalog", (readList) => readCatalog(readList, siteIds), { siteIds }).data;
}

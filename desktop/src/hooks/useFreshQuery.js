import { useQuery } from "@tanstack/react-query";
import { createFreshListReader } from "../data/createListReader.js";
import { useSession } from "./useSession.js";

/** The query of `readData({ readList, session }, params)`, which takes nothing from a cache. */
export function useFreshQuery(name, readData, params) {
  const session = useSession();
  return useQuery({
    queryKey: [name, params],
    queryFn: () => readData({ readList: createFreshListReader(session), session }, params),
    gcTime: 0,
  });
}

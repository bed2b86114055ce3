import { useQuery } from "@tanstack/react-query";
import { MINUTE_MS } from "@threadmark/domain";
import { useSession } from "./useSession.js";

// A signed URL lasts 15 minutes.
const URL_REFRESH_INTERVAL_MS = 10 * MINUTE_MS;

export function useFileUrl(path) {
  const { getFileUrl } = useSession();
  return useQuery({
    queryKey: ["fileUrl", path],
    queryFn: () => getFileUrl(path),
    staleTime: URL_REFRESH_INTERVAL_MS,
    gcTime: MINUTE_MS,
  });
}

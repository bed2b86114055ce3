import { companySummariesQuery, sitesQuery } from "@threadmark/api";
import { useList } from "./useList.js";
import { useSession } from "./useSession.js";

/**
 * The number of unarchived sites, or null while unknown. Home reads each site's summary anyway, so
 * those are counted; an operative's summaries are of drawings, so theirs are not.
 */
export function useSiteCount() {
  const { membership } = useSession();
  const { rows, status } = useList(
    membership.role === "operative" ? sitesQuery : companySummariesQuery,
  );
  return status === "ready" ? rows.filter((row) => !row.archived).length : null;
}

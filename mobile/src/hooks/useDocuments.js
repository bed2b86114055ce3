import { getDocumentsQuery, sitesQuery } from "@threadmark/api";
import { canManageSite, getDocumentExpiryState } from "@threadmark/domain";
import { useMemo } from "react";
import { useToday } from "./useClock.js";
import { combineLists, useList } from "./useList.js";
import { useSession } from "./useSession.js";

export const WHOLE_COMPANY_LABEL = "Whole company";

/**
 * The `documents` that the member may see, each with its `site_name`, `expiry_state`,
 * `needs_renewal` and `can_manage`, and their `sites`. Only its admins see an archived document.
 */
export function useDocuments() {
  const { membership, isReadOnly } = useSession();
  const documentList = useList(getDocumentsQuery(membership));
  const siteList = useList(sitesQuery);
  const today = useToday();

  const documents = useMemo(() => {
    const siteNames = new Map(siteList.rows.map((site) => [site.id, site.name]));
    return documentList.rows
      .filter((document) => !document.archived || canManageSite(membership, document))
      .map((document) => {
        const expiry_state = getDocumentExpiryState(document, today);
        return {
          ...document,
          site_name: document.site_id ? siteNames.get(document.site_id) : WHOLE_COMPANY_LABEL,
          expiry_state,
          needs_renewal: expiry_state === "expired" || expiry_state === "expiring",
          can_manage: canManageSite(membership, document) && !isReadOnly,
        };
      });
  }, [documentList.rows, siteList.rows, membership, isReadOnly, today]);

  return { documents, sites: siteList.rows, list: combineLists(documentList, siteList) };
}

import { sitesQuery } from "@threadmark/api";
import { compareText } from "@threadmark/domain";
import { useList } from "./useList.js";

/** The user's sites as picker `options`; an archived one only if it is `selectedSiteId`. */
export function useSiteOptions(selectedSiteId) {
  const list = useList(sitesQuery);
  const options = list.rows
    .filter((site) => !site.archived || site.id === selectedSiteId)
    .map((site) => ({ value: site.id, label: site.name }))
    .sort((left, right) => compareText(left.label, right.label));
  return { list, options };
}

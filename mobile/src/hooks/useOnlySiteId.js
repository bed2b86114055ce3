import { firstSitesQuery } from "@threadmark/api";
import { useList } from "./useList.js";

/** The id of the member's one unarchived site. Null with any other number, or unless `isEnabled`. */
export function useOnlySiteId(isEnabled) {
  const { rows } = useList(firstSitesQuery, isEnabled ? {} : null);
  return rows.length === 1 ? rows[0].id : null;
}

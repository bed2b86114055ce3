import { templatesQuery } from "@threadmark/api";
import { orderBy } from "es-toolkit";
import { useList } from "./useList.js";

/** `useList` for one family's versions, newest first. A null id gives none. */
export function useTemplateVersions(familyId) {
  const list = useList(templatesQuery);
  const versions = list.rows.filter((template) => template.template_family_id === familyId);
  return { ...list, rows: orderBy(versions, ["version"], ["desc"]) };
}

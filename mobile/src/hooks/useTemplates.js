import { currentTemplatesQuery, familyTemplatesQuery, templatesQuery } from "@threadmark/api";
import { orderBy } from "es-toolkit";
import { useList } from "./useList.js";
import { useNetworkStatus } from "./useNetworkStatus.js";

/** `useList` for the newest version of each family. Offline, a download's list of all versions serves too. */
export function useCurrentTemplates(isEnabled = true) {
  const { isOnline } = useNetworkStatus();
  const list = useList(currentTemplatesQuery, isEnabled ? {} : null);
  const allVersions = useList(
    templatesQuery,
    isEnabled && !isOnline && !list.isComplete ? {} : null,
  );
  if (!allVersions.isComplete) return list;
  return {
    ...list,
    status: "ready",
    rows: allVersions.rows.filter(({ is_current }) => is_current),
  };
}

/**
 * `useList` for one family's versions, newest first. A null id gives none. Offline, a family that
 * was never opened gives its newest version alone.
 */
export function useTemplateVersions(template_family_id) {
  const { isOnline } = useNetworkStatus();
  const list = useList(familyTemplatesQuery, template_family_id ? { template_family_id } : null);
  const current = useCurrentTemplates(Boolean(template_family_id) && !isOnline && !list.isComplete);
  const newest = current.rows.find((row) => row.template_family_id === template_family_id);
  if (newest) return { ...list, status: "ready", rows: [newest] };
  return { ...list, rows: orderBy(list.rows, ["version"], ["desc"]) };
}

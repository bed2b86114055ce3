import {
  currentTemplatesQuery,
  familyTemplatesQuery,
  templateQuery,
  templatesQuery,
} from "@threadmark/api";
import { orderBy, uniqBy } from "es-toolkit";
import { useMemo, useState } from "react";
import { useList } from "./useList.js";
import { useListPart } from "./useListPart.js";
import { useNetworkStatus } from "./useNetworkStatus.js";

const sortNewestFirst = (versions) => orderBy(versions, ["version"], ["desc"]);

/** The versions that have been current on this phone. Offline, a stored list of all versions serves too. */
function useKnownTemplates(isEnabled) {
  const list = useList(currentTemplatesQuery, isEnabled ? {} : null);
  // The fallback lasts until `list` arrives, so that an open form does not close on reconnecting.
  const [wasUnavailable, setWasUnavailable] = useState(false);
  if (list.status === "unavailable" && !wasUnavailable) setWasUnavailable(true);
  const needsAllVersions = isEnabled && wasUnavailable && !list.isComplete;
  const allVersions = useList(templatesQuery, needsAllVersions ? {} : null);
  return needsAllVersions ? { ...list, status: allVersions.status, rows: allVersions.rows } : list;
}

/** `useList` for the newest version of each family. */
export function useCurrentTemplates(isEnabled = true) {
  const list = useKnownTemplates(isEnabled);
  const rows = useMemo(
    () => uniqBy(sortNewestFirst(list.rows), (template) => template.template_family_id),
    [list.rows],
  );
  return { ...list, rows };
}

/** The `template` with `templateId`, of any version, and its `list` state. A null id reads nothing. */
export function useTemplate(templateId) {
  const known = useKnownTemplates(Boolean(templateId));
  const knownTemplate = known.rows.find(({ id }) => id === templateId);
  const needsRead = templateId && !knownTemplate && known.status !== "loading";
  const list = useListPart(templateQuery, needsRead ? { id: templateId } : null, {
    wholeQuery: templatesQuery,
    field: "id",
  });
  return needsRead ? { template: list.rows[0], list } : { template: knownTemplate, list: known };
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
  return { ...list, rows: sortNewestFirst(list.rows) };
}

import {
  companySummariesQuery,
  drawingLatestHistoriesQuery,
  drawingLatestMediaQuery,
  drawingPinsQuery,
  drawingTagsQuery,
  ratesQuery,
  siteBuildingsQuery,
  siteDrawingsQuery,
  siteFloorsQuery,
  sitesQuery,
  siteSummariesQuery,
  templatesQuery,
} from "@threadmark/api";
import { isDrawingInUse } from "@threadmark/domain";

// A download's scope is `{ site_id, building_id }`, where a null building means the whole site.

export const SHARED_QUERIES = [
  sitesQuery,
  companySummariesQuery,
  siteBuildingsQuery,
  siteFloorsQuery,
  siteDrawingsQuery,
  siteSummariesQuery,
  templatesQuery,
  ratesQuery,
];

export const DRAWING_QUERIES = [
  drawingPinsQuery,
  drawingTagsQuery,
  drawingLatestHistoriesQuery,
  drawingLatestMediaQuery,
];

export function getDownloadId({ site_id, building_id }) {
  return building_id ?? site_id;
}

export function getDrawingParams({ site_id, drawing_id }) {
  return { site_id, drawing_id };
}

export function isInScope(scope, drawing) {
  return (
    drawing.site_id === scope.site_id &&
    (!scope.building_id || drawing.building_id === scope.building_id)
  );
}

export function listScopeDrawings(scope, drawings) {
  return drawings.filter((drawing) => isInScope(scope, drawing) && isDrawingInUse(drawing));
}

/**
 * Whether `drawings` would open offline now. A finished download is no proof: lists give way to
 * drafts when storage is full, and a drawing may since have been granted or revised.
 */
export async function isAvailableOffline({ lists, fileCache }, siteId, drawings) {
  const checks = [
    ...SHARED_QUERIES.map((query) => lists.isStored(query, { site_id: siteId })),
    ...drawings.flatMap((drawing) => [
      fileCache.getLocalUri(drawing.file_path),
      ...DRAWING_QUERIES.map((query) => lists.isStored(query, getDrawingParams(drawing))),
    ]),
  ];
  return (await Promise.all(checks)).every(Boolean);
}

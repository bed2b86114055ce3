import { getPlanPaths } from "@threadmark/domain";

/** The fields of a drawing that change with each revision. Paths are derived, never supplied. */
export function buildPlanFields({ company, actor, now }, drawingId, plan) {
  return {
    ...getPlanPaths(company.id, drawingId, plan),
    width_px: plan.width_px,
    height_px: plan.height_px,
    size_bytes: plan.size_bytes,
    uploaded_by: actor.id,
    uploaded_by_name: actor.name,
    uploaded_at: now,
  };
}

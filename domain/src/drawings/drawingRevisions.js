const REVISION_FIELDS = [
  "revision_number",
  "revision_note",
  "file_path",
  "original_path",
  "width_px",
  "height_px",
  "size_bytes",
  "uploaded_by",
  "uploaded_by_name",
  "uploaded_at",
];

const ASPECT_RATIO_TOLERANCE = 0.01;

/** The drawing's current plan, in the shape of an entry of `earlier_revisions`. */
export function getCurrentRevision(drawing) {
  return Object.fromEntries(REVISION_FIELDS.map((field) => [field, drawing[field] ?? null]));
}

/** Every revision, newest first. */
export function listRevisions(drawing) {
  return [...drawing.earlier_revisions, getCurrentRevision(drawing)].reverse();
}

/** Pins are stored as fractions of each side, so they shift on a plan of another shape. */
export function hasSameAspectRatio(plan, otherPlan) {
  const ratio = (plan.width_px / plan.height_px) * (otherPlan.height_px / otherPlan.width_px);
  return Math.abs(ratio - 1) <= ASPECT_RATIO_TOLERANCE;
}

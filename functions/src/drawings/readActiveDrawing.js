import { AppError } from "@threadmark/domain";
import { readManagedLocation } from "../sites/readManagedLocation.js";

/** A drawing that the caller manages, and that is neither archived nor under an archived parent. */
export async function readActiveDrawing(context, drawingId) {
  const drawing = await readManagedLocation(context, "drawings", drawingId);
  if (drawing.archived || drawing.has_archived_parent) {
    throw new AppError("parent_archived", `drawings/${drawingId} or a parent is archived`);
  }
  return drawing;
}

import { getPlanPaths } from "@threadmark/domain";
import { useState } from "react";
import { useFileSubmission } from "./useFileSubmission.js";
import { useServices } from "./useServices.js";
import { useSession } from "./useSession.js";

/** Stores a preview of `usePlanPreview` as a new drawing, or as a revision of `existingDrawingId`. */
export function usePlanSubmission(existingDrawingId) {
  const { createId } = useServices();
  const { company } = useSession();
  const [drawingId] = useState(() => existingDrawingId ?? createId());
  const submission = useFileSubmission(existingDrawingId ? "replaceDrawingPlan" : "createDrawing");

  function run({ file, plan, uri }, details) {
    const paths = getPlanPaths(company.id, drawingId, plan);
    return submission.run({
      uploads: [
        { uri, path: paths.file_path, size_bytes: plan.size_bytes, isCached: true },
        { uri: file.uri, path: paths.original_path, size_bytes: file.size_bytes },
      ],
      input: { ...details, drawing_id: drawingId, plan },
    });
  }

  return { ...submission, run, drawingId };
}

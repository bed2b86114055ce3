import { buildSubmission, findNewestTemplate, getSubmittedRateLines } from "@threadmark/domain";
import { cloneDeep, differenceBy } from "es-toolkit";
import { buildHistoryItem } from "../sync/items/historyItems.js";
import { useEnqueue } from "./useEnqueue.js";
import { useMediaCapture } from "./useMediaCapture.js";

/** Returns `submitHistory(draft)`, which resolves with the submission once it is in the queue. */
export function useSubmitHistory({ pin, templates }, template) {
  const enqueue = useEnqueue();
  const { removeMediaFiles } = useMediaCapture();

  return async function submitHistory(draft) {
    const submission = cloneDeep(buildSubmission(template, draft));
    // The template's linked rates price the work, and none is done without access.
    const rateLines = draft.rate_lines.filter(
      (line) => submission.outcome !== "no_access" || line.state !== "linked",
    );
    await enqueue(({ author }) =>
      buildHistoryItem({
        draft: { ...submission, rate_lines: getSubmittedRateLines(rateLines) },
        pin,
        template,
        pinTemplate: findNewestTemplate(templates, pin.template_family_id),
        supersededHistory: draft.supersedes_id
          ? { id: draft.supersedes_id, effective_at: draft.effective_at }
          : null,
        author,
      }),
    );

    await removeMediaFiles(differenceBy(draft.media, submission.media, (media) => media.id));
    return submission;
  };
}

import { maxBy } from "es-toolkit";
import { hasEnteredRateLines } from "../pricing/editableLines.js";
import { isAnswered } from "./answers.js";
import { suggestOutcome } from "./findings.js";

/** A draft with nothing in it. Its `id` becomes the history's `client_uuid`. */
export function buildDraft({ id, pin, template }) {
  return {
    id,
    site_id: pin.site_id,
    drawing_id: pin.drawing_id,
    pin_id: pin.id,
    asset_ref: pin.asset_ref,
    template_id: template.id,
    template_family_id: template.template_family_id,
    template_name: template.name,
    state: "draft",
    answers: {},
    media: [],
    rate_lines: [],
    outcome: null,
    outcome_reason: "",
    used_all_checks_pass: false,
    supersedes_id: null,
    correction_reason: "",
  };
}

/** A draft that starts as a copy of `history`. `media` and `rate_lines` are its own copies. */
export function buildCorrectionDraft({ id, pin, template, history, media, rate_lines }) {
  const photoKeys = template.fields
    .filter((field) => field.type === "photo")
    .map((field) => field.key);
  return {
    ...buildDraft({ id, pin, template }),
    answers: Object.fromEntries(
      Object.entries(history.answers).filter(([key]) => !photoKeys.includes(key)),
    ),
    media,
    rate_lines,
    // An outcome that was only the suggestion keeps following the answers as they are corrected.
    outcome: history.outcome === suggestOutcome(template, history.answers) ? null : history.outcome,
    outcome_reason: history.outcome_reason ?? "",
    used_all_checks_pass: history.used_all_checks_pass,
    supersedes_id: history.id,
    effective_at: history.effective_at,
  };
}

/** False until the user enters or saves something, so that opening a form leaves no draft. */
export function hasDraftContent(draft) {
  return (
    draft.state === "saved_for_later" ||
    Object.values(draft.answers).some(isAnswered) ||
    draft.media.length > 0 ||
    hasEnteredRateLines(draft.rate_lines) ||
    draft.outcome !== null ||
    draft.supersedes_id !== null
  );
}

/** The pin's latest draft that is not a correction, in one template family if that is given. */
export function findResumableDraft(drafts, pinId, templateFamilyId) {
  const candidates = drafts.filter(
    (draft) =>
      draft.pin_id === pinId &&
      !draft.supersedes_id &&
      (!templateFamilyId || draft.template_family_id === templateFamilyId),
  );
  return maxBy(candidates, (draft) => Date.parse(draft.updated_at));
}

export function findNewestTemplate(templates, templateFamilyId) {
  return maxBy(
    templates.filter((template) => template.template_family_id === templateFamilyId),
    (template) => template.version,
  );
}

import { buildDraft, findNewestTemplate, findResumableDraft } from "@threadmark/domain";
import { useState } from "react";
import { useDraftActions } from "./useDrafts.js";
import { useServices } from "./useServices.js";

/**
 * The draft that a form opens with, fixed for as long as it is mounted: the one named by
 * `draft_id`, else the pin's latest, else a new one on the newest version of the template.
 * null when that template is not among `templates`.
 */
export function useInitialDraft({ pin, templates }, { draft_id, template_id }) {
  const { createId } = useServices();
  const { getDrafts } = useDraftActions();

  function chooseDraft() {
    const familyId = templates.find(({ id }) => id === template_id)?.template_family_id;
    const storedDraft =
      getDrafts().find(({ id }) => id === draft_id) ??
      findResumableDraft(getDrafts(), pin.id, familyId);
    if (storedDraft) return storedDraft;
    const template = findNewestTemplate(templates, familyId ?? pin.template_family_id);
    return template ? buildDraft({ id: createId(), pin, template }) : null;
  }

  const [draft, setDraft] = useState(chooseDraft);
  // A stored list can lack a template that the server then sends.
  if (!draft && findNewestTemplate(templates, pin.template_family_id)) setDraft(chooseDraft());
  return draft;
}

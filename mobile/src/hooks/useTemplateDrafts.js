import { getErrorMessage } from "@threadmark/domain";
import { mapValues, omit, pickBy } from "es-toolkit";
import { useToast } from "../components/ui/useToast.js";
import { useServices } from "./useServices.js";
import { useStoredValue } from "./useStoredValue.js";

const NO_DRAFTS = {};

/**
 * Unpublished templates, kept on this phone. A draft is `{ id, template_family_id, base_version,
 * is_edited, content }`. Its id is its family's, when it has one, so a family has one draft at most.
 */
export function useTemplateDrafts() {
  const { createId } = useServices();
  const showToast = useToast();
  const [draftsById, setDraftsById] = useStoredValue("templateDrafts", NO_DRAFTS);

  function changeDrafts(getDrafts) {
    setDraftsById((drafts) => getDrafts(drafts ?? NO_DRAFTS)).catch((error) =>
      showToast(getErrorMessage(error)),
    );
  }

  return {
    draftsById,
    editedDrafts: Object.values(draftsById).filter((draft) => draft.is_edited),

    /** Returns the draft's id. `baseTemplate` is the family's newest version, if it has one. */
    startDraft(content, baseTemplate = null) {
      const draft = {
        id: baseTemplate?.template_family_id ?? createId(),
        template_family_id: baseTemplate?.template_family_id ?? null,
        base_version: baseTemplate?.version ?? 0,
        is_edited: false,
        content,
      };
      changeDrafts((drafts) => ({
        ...pickBy(drafts, (other) => other.is_edited),
        [draft.id]: draft,
      }));
      return draft.id;
    },

    editDraft(id, getContent) {
      changeDrafts((drafts) =>
        mapValues(drafts, (draft) =>
          draft.id === id
            ? { ...draft, is_edited: true, content: getContent(draft.content) }
            : draft,
        ),
      );
    },

    discardDraft(id) {
      changeDrafts((drafts) => omit(drafts, [id]));
    },
  };
}

import { getRateLinesError, hasDraftContent, listDraftErrors } from "@threadmark/domain";
import { cloneDeep } from "es-toolkit";
import { useCallback, useEffect, useRef, useState } from "react";
import { set, useForm } from "react-hook-form";
import { useDraftActions } from "./useDrafts.js";

/** `{ name, message }` for everything that stops a submit, in the order of the form. */
export function listFormErrors(template, draft) {
  const priceMessage = getRateLinesError(draft.rate_lines);
  const priceErrors = priceMessage ? [{ name: "rate_lines", message: priceMessage }] : [];
  return [...listDraftErrors(template, draft), ...priceErrors];
}

function resolveDraft(draft, template) {
  const errors = {};
  for (const { name, message } of listFormErrors(template, draft)) {
    set(errors, name, { type: "validate", message });
  }
  return { values: draft, errors };
}

/**
 * A react-hook-form `form` whose values are the draft, stored on every change. `isStored` says that
 * the phone holds it, `isEdited` that it changed here, and `saveError` that the last save failed.
 */
export function useHistoryDraft(initialDraft, template) {
  const { saveDraft, discardDraft } = useDraftActions();
  const form = useForm({
    defaultValues: initialDraft,
    context: template,
    resolver: resolveDraft,
    shouldFocusError: false,
  });
  const { getValues, subscribe } = form;
  const [isStored, setIsStored] = useState(() => hasDraftContent(initialDraft));
  // A correction is stored before its form opens, so leaving it untouched also asks.
  const [isEdited, setIsEdited] = useState(Boolean(initialDraft.supersedes_id));
  const [saveError, setSaveError] = useState(null);
  const isDiscarded = useRef(false);

  /** Resolves false when the phone could not store the draft. */
  const storeDraft = useCallback(
    async (changes) => {
      // The store freezes what it is given, and the form mutates its own values.
      const draft = cloneDeep({ ...getValues(), ...changes });
      const hasContent = hasDraftContent(draft);
      setIsEdited(hasContent);
      try {
        await (hasContent ? saveDraft(draft) : discardDraft(draft.id));
        setIsStored(hasContent);
        setSaveError(null);
        return true;
      } catch (error) {
        setSaveError(error);
        return false;
      }
    },
    [getValues, saveDraft, discardDraft],
  );

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: () => isDiscarded.current || storeDraft(),
      }),
    [subscribe, storeDraft],
  );

  async function discard() {
    await discardDraft(initialDraft.id);
    isDiscarded.current = true;
  }

  return {
    form,
    isStored,
    isEdited,
    saveError,
    saveForLater: () => storeDraft({ state: "saved_for_later" }),
    discard,
  };
}

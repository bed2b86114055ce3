import { bindActionCreators } from "@reduxjs/toolkit";
import { useMemo } from "react";
import { shallowEqual, useDispatch, useSelector, useStore } from "react-redux";
import { selectDrafts } from "../context/store/workspaceSlice.js";
import { discardDraft, saveDraft } from "../context/store/workspaceThunks.js";

// A draft is `{ id, site_id, drawing_id, pin_id, asset_ref, template_name, media, ... }`. Its id
// becomes the history's `client_uuid`, and queueing that history removes it.

/** `saveDraft`, `discardDraft` and `getDrafts`. Using them does not re-render on each autosave. */
export function useDraftActions() {
  const dispatch = useDispatch();
  const store = useStore();
  return useMemo(
    () => ({
      ...bindActionCreators({ saveDraft, discardDraft }, dispatch),
      getDrafts: () => selectDrafts(store.getState()),
    }),
    [dispatch, store],
  );
}

/** Every draft, or those of one pin. */
export function useDrafts(pinId) {
  return useSelector(
    (state) => selectDrafts(state).filter((draft) => !pinId || draft.pin_id === pinId),
    shallowEqual,
  );
}

export function useDraftPinIds() {
  return useSelector((state) => selectDrafts(state).map((draft) => draft.pin_id), shallowEqual);
}

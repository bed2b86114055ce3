import { getThumbnailPath } from "@threadmark/domain";
import { createQueueItem, listItemsWithFollowUps } from "../../sync/queue/createQueueItem.js";
import { logBackgroundError } from "./logBackgroundError.js";
import { selectActiveCompany, selectNow } from "./sessionSlice.js";
import { entryChanged } from "./workspaceSlice.js";

export const getWorkspace =
  () =>
  (_dispatch, _getState, { runtime }) =>
    runtime.workspace;

export const checkConnection =
  () =>
  (_dispatch, _getState, { runtime }) =>
    runtime.connection.check();

export const getNow = () => (_dispatch, getState) => selectNow(getState());

/** `buildItem({ id, author })` returns a queue item. Resolves with it once it is stored. */
export const enqueueItem =
  (buildItem) =>
  async (dispatch, getState, { services, runtime }) => {
    const { membership, company } = selectActiveCompany(getState());
    const author = {
      id: membership.user_id,
      name: membership.display_name,
      now: selectNow(getState()),
      timeZone: company.time_zone,
    };
    const item = createQueueItem(buildItem({ id: services.createId(), author }));
    await runtime.workspace.submitItem(item);
    dispatch(entryChanged("drafts", item.id, null));
    return item;
  };

/** Removes an unsent item and the files that it would have uploaded. */
export const discardItem =
  (item) =>
  async (_dispatch, _getState, { runtime }) => {
    const { queue, fileCache } = runtime.workspace;
    await queue.discardItem(item.id);
    const storagePaths = listItemsWithFollowUps([item]).flatMap(({ uploads }) => uploads);
    await Promise.all(storagePaths.map(fileCache.removeFile)).catch(logBackgroundError);
  };

export const saveDraft =
  (fields) =>
  async (dispatch, getState, { runtime }) => {
    const { workspace } = runtime;
    const draft = { ...fields, updated_at: selectNow(getState()) };
    const isSaved = await workspace?.saveDraft(draft);
    if (isSaved && runtime.workspace === workspace)
      dispatch(entryChanged("drafts", draft.id, draft));
  };

/** Removes a draft and the files of its media. */
export const discardDraft =
  (draftId) =>
  async (dispatch, getState, { runtime }) => {
    const { removeDraft, fileCache, owner } = runtime.workspace;
    await removeDraft(draftId);
    const mediaItems = getState().workspace.drafts[draftId]?.media ?? [];
    dispatch(entryChanged("drafts", draftId, null));
    const storagePaths = mediaItems.flatMap((media) => [
      media.storage_path,
      getThumbnailPath({ ...media, company_id: owner.companyId }),
    ]);
    await Promise.all(storagePaths.map(fileCache.removeFile)).catch(logBackgroundError);
  };

/** `update` is the new value, null to remove it, or a function of the current value. */
export const saveValue =
  (key, update) =>
  async (dispatch, getState, { runtime }) => {
    if (!runtime.workspace) return;
    const { valueRepository } = runtime.workspace;
    const value = typeof update === "function" ? update(getState().workspace.values[key]) : update;
    dispatch(entryChanged("values", key, value));
    await (value === null ? valueRepository.remove(key) : valueRepository.save({ id: key, value }));
  };

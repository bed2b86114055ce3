import { serializeError } from "@threadmark/domain";
import { isEqual, omit, omitBy } from "es-toolkit";
import { readStoredDocuments } from "../../sync/documents/readStoredDocuments.js";
import { getDownloadId } from "../../sync/downloads/downloadContents.js";
import { downloadScope } from "../../sync/downloads/downloadScope.js";
import {
  collectUnsentIds,
  listStoredFiles,
  measureStoredFiles,
  removeDownloadedData,
  selectClearableFiles,
} from "../../sync/downloads/storedFiles.js";
import { selectActiveCompany, selectNow } from "./sessionSlice.js";
import { runOnline } from "./sessionThunks.js";
import { entryChanged, selectDrafts, selectUnsentItems } from "./workspaceSlice.js";
import { saveValue } from "./workspaceThunks.js";

const DOWNLOADS_KEY = "downloads";
export const KEPT_DOCUMENTS_KEY = "keptDocumentIds";

const NO_DOWNLOADS = {};
const controllersByWorkspace = new WeakMap();

const getRunKey = (id) => `download/${id}`;

/** By id: `{ id, site_id, building_id, title, drawing_count, size_bytes, completed_at }`. */
export const selectDownloads = (state) => state.workspace.values[DOWNLOADS_KEY] ?? NO_DOWNLOADS;

/** `{ progress }` while a download runs, `{ error }` after it has failed, and otherwise undefined. */
export const selectDownloadRun = (state, id) => state.workspace.progress[getRunKey(id)];

const selectUnsentIds = (state) =>
  collectUnsentIds(
    selectDrafts(state),
    selectUnsentItems(state),
    Object.values(state.workspace.values),
  );

function getControllers(workspace) {
  if (!controllersByWorkspace.has(workspace)) controllersByWorkspace.set(workspace, new Map());
  return controllersByWorkspace.get(workspace);
}

function saveDownload(download) {
  // A site's finished download takes over those of its buildings.
  const isTakenOver = (other) =>
    download.completed_at && !download.building_id && other.site_id === download.site_id;
  return saveValue(DOWNLOADS_KEY, (downloads = {}) => ({
    ...omitBy(downloads, isTakenOver),
    [download.id]: download,
  }));
}

/** Starts, resumes or refreshes a download. It carries on when its screen closes. */
export const startDownload =
  ({ site_id, building_id = null, title }) =>
  async (dispatch, getState, { runtime }) => {
    const { workspace } = runtime;
    const id = getDownloadId({ site_id, building_id });
    const controllers = getControllers(workspace);
    if (controllers.has(id)) return;
    const controller = new AbortController();
    const { signal } = controller;
    controllers.set(id, controller);

    // After Logout or Change company, the store belongs to another workspace.
    const isCurrent = () => runtime.workspace === workspace && !signal.aborted;
    function setRun(run) {
      if (!isCurrent()) controller.abort();
      else if (!isEqual(run, selectDownloadRun(getState(), id))) {
        dispatch(entryChanged("progress", getRunKey(id), run));
      }
    }

    const download = {
      completed_at: null,
      ...selectDownloads(getState())[id],
      id,
      site_id,
      building_id,
      title,
    };
    const onProgress = (progress) => setRun({ progress });
    try {
      onProgress({ percent: 0, completed_count: 0, drawing_count: null });
      await dispatch(saveDownload(download));
      const totals = await dispatch(
        runOnline(() => downloadScope(workspace, download, { signal, onProgress })),
      );
      if (!isCurrent()) return;
      await dispatch(saveDownload({ ...download, ...totals, completed_at: selectNow(getState()) }));
      setRun(null);
    } catch (error) {
      setRun({ error: serializeError(error) });
    } finally {
      controller.abort();
      if (controllers.get(id) === controller) controllers.delete(id);
    }
  };

export const stopDownload =
  (id) =>
  (dispatch, _getState, { runtime }) => {
    const controllers = getControllers(runtime.workspace);
    controllers.get(id)?.abort();
    controllers.delete(id);
    dispatch(entryChanged("progress", getRunKey(id), null));
  };

export const removeDownload =
  (id) =>
  async (dispatch, getState, { runtime }) => {
    const { workspace } = runtime;
    const { [id]: download, ...otherDownloads } = selectDownloads(getState());
    const needs = {
      otherDownloads: Object.values(otherDownloads),
      unsentIds: selectUnsentIds(getState()),
    };
    dispatch(stopDownload(id));
    await removeDownloadedData(workspace, download, needs);
    if (runtime.workspace !== workspace) return;
    await dispatch(saveValue(DOWNLOADS_KEY, (downloads) => omit(downloads, [id])));
  };

export const measureStorageUse =
  () =>
  (_dispatch, _getState, { services, runtime }) =>
    measureStoredFiles(services.files, runtime.workspace.owner);

/** The company's files that were only viewed. This reads every download's list of media. */
export const listClearableFiles =
  () =>
  async (_dispatch, getState, { services, runtime }) => {
    const { lists, owner } = runtime.workspace;
    const state = getState();
    const keptIds = state.workspace.values[KEPT_DOCUMENTS_KEY] ?? [];
    const storedFiles = await listStoredFiles(services.files, owner);
    const documents = await readStoredDocuments(lists, selectActiveCompany(state).membership);
    return selectClearableFiles(lists, storedFiles, {
      downloads: Object.values(selectDownloads(state)),
      keptPaths: documents
        .filter(({ id }) => keptIds.includes(id))
        .map(({ file_path }) => file_path),
      unsentIds: selectUnsentIds(state),
    });
  };

export const clearViewedFiles =
  () =>
  async (dispatch, _getState, { runtime }) => {
    const { fileCache } = runtime.workspace;
    const clearableFiles = await dispatch(listClearableFiles());
    for (const { path } of clearableFiles) await fileCache.removeFile(path);
  };

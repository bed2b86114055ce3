import { useDispatch } from "react-redux";
import { getWorkspace } from "../context/store/workspaceThunks.js";

/** The open company's `lists`, `fileCache` and `queue`, for other hooks. See sync/openWorkspace.js. */
export function useWorkspace() {
  return useDispatch()(getWorkspace());
}

export function useFileCache() {
  return useWorkspace().fileCache;
}

import { getContentType, getFileExtension } from "@threadmark/domain";
import { useServices } from "./useServices.js";
import { useFileCache } from "./useWorkspace.js";

// A file name has at most 255 bytes, and a character takes up to 4.
const MAX_NAME_CHARACTERS = 60;

function buildFileName(title, extension) {
  const words = title.replace(/[\s"#%*./:<>?[\\\]^`{|}]+/g, " ").trim() || "File";
  return `${[...words].slice(0, MAX_NAME_CHARACTERS).join("")}.${extension}`;
}

/** Returns `shareFile(path, title)`, which offers a stored file to other apps under its title. */
export function useFileSharing() {
  const { sharing } = useServices();
  const fileCache = useFileCache();

  return async function shareFile(path, title) {
    // The copy sits beside its source, so that it is removed with it when access is lost.
    const directory = path.slice(0, path.lastIndexOf("/"));
    const copyPath = `${directory}/shared/${buildFileName(title, getFileExtension(path))}`;
    await fileCache.importFile(await fileCache.fetchFile(path), copyPath);
    await sharing.shareFile(await fileCache.getLocalUri(copyPath), {
      mimeType: getContentType(path),
      dialogTitle: title,
    });
  };
}

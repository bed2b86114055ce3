import { Directory, File, Paths } from "expo-file-system";

// The document directory is resolved on every call, because iOS moves it when the app is updated.
const getFile = (path) => new File(Paths.document, path);
const getDirectory = (path) => new Directory(Paths.document, path);

function prepareFile(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function listFilesRecursively(directoryPath) {
  return getDirectory(directoryPath)
    .list()
    .flatMap((entry) => {
      const path = `${directoryPath}/${entry.name}`;
      return entry instanceof Directory
        ? listFilesRecursively(path)
        : [{ path, size_bytes: entry.size }];
    });
}

/** The driver under `createFiles` on a phone. Bytes never pass through JavaScript. */
export const expoFileSystem = {
  async getUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },

  async getUriSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  listFiles: async (path) => (getDirectory(path).exists ? listFilesRecursively(path) : []),

  getDirectorySize: async (path) => (getDirectory(path).exists ? getDirectory(path).size : 0),

  copy: async (sourceUri, path) => new File(sourceUri).copy(prepareFile(path), { overwrite: true }),

  move: async (sourcePath, path) =>
    getFile(sourcePath).move(prepareFile(path), { overwrite: true }),

  async write(path, content, encoding) {
    const file = prepareFile(path);
    file.create({ overwrite: true });
    file.write(content, { encoding });
  },

  async remove(path) {
    const directory = getDirectory(path);
    const entry = directory.exists ? directory : getFile(path);
    if (entry.exists) entry.delete();
  },

  async download(url, path, { onProgress, signal }) {
    await File.downloadFileAsync(url, prepareFile(path), {
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten, totalBytes),
    });
  },

  async upload(uri, url, { method, headers, onProgress, signal }) {
    const { status, body } = await new File(uri).upload(url, {
      httpMethod: method,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
    });
    return { status, body };
  },
};

import * as idb from "idb-keyval";

const blobStore = idb.createStore("threadmark-files", "files");
const objectUrlsByPath = new Map();

const readBlob = async (uri) => (await fetch(uri)).blob();

async function writeBlob(path, blob) {
  await idb.set(path, blob, blobStore);
  objectUrlsByPath.delete(path);
}

async function listPaths(parentPath) {
  const paths = await idb.keys(blobStore);
  return paths.filter((path) => path === parentPath || path.startsWith(`${parentPath}/`));
}

async function removePath(parentPath) {
  const paths = await listPaths(parentPath);
  await idb.delMany(paths, blobStore);
  paths.forEach((path) => objectUrlsByPath.delete(path));
}

/** XMLHttpRequest, because fetch reports no upload progress. */
function sendRequest(url, { method, headers = {}, body = null, onProgress, signal }) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    request.responseType = "blob";
    Object.entries(headers)
      .filter(([name]) => name.toLowerCase() !== "content-length")
      .forEach(([name, value]) => request.setRequestHeader(name, value));
    (body ? request.upload : request).onprogress = (event) => onProgress(event.loaded, event.total);
    request.onload = () => resolve(request);
    request.onerror = () => reject(new Error(`${method} ${url} got no response`));
    request.onabort = request.onerror;
    signal.addEventListener("abort", () => request.abort());
    request.send(body);
  });
}

/** The driver under `createFiles` in the preview: blobs in IndexedDB, with object URLs as uris. */
export const browserFileSystem = {
  async getUri(path) {
    const blob = await idb.get(path, blobStore);
    if (!blob) return null;
    if (!objectUrlsByPath.has(path)) objectUrlsByPath.set(path, URL.createObjectURL(blob));
    return objectUrlsByPath.get(path);
  },

  getUriSize: (uri) =>
    readBlob(uri).then(
      (blob) => blob.size,
      () => null,
    ),

  async listFiles(directory) {
    const paths = await listPaths(directory);
    const blobs = await idb.getMany(paths, blobStore);
    return paths.map((path, index) => ({ path, size_bytes: blobs[index].size }));
  },

  async getDirectorySize(directory) {
    const blobs = await idb.getMany(await listPaths(directory), blobStore);
    return blobs.reduce((byteCount, blob) => byteCount + blob.size, 0);
  },

  copy: async (sourceUri, path) => writeBlob(path, await readBlob(sourceUri)),

  async move(sourcePath, path) {
    await writeBlob(path, await idb.get(sourcePath, blobStore));
    await idb.del(sourcePath, blobStore);
  },

  async write(path, content, encoding) {
    const blob =
      encoding === "base64"
        ? await readBlob(`data:application/octet-stream;base64,${content}`)
        : new Blob([content], { type: "text/plain;charset=utf-8" });
    await writeBlob(path, blob);
  },

  remove: removePath,

  async download(url, path, transfer) {
    const { status, response } = await sendRequest(url, { method: "GET", ...transfer });
    if (status !== 200) throw new Error(`response has status ${status}`);
    await writeBlob(path, response);
  },

  async upload(uri, url, options) {
    const { status, response } = await sendRequest(url, { ...options, body: await readBlob(uri) });
    return { status, body: await response.text() };
  },
};

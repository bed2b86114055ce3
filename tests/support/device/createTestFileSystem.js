import { sumBy } from "es-toolkit";
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import http from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";
import { text as readText } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { fileURLToPath, pathToFileURL } from "node:url";

const DEVICES_DIRECTORY = path.join(tmpdir(), `threadmark-devices-${randomUUID()}`);

const removeRecursively = (target) => fs.rmSync(target, { recursive: true, force: true });
const toUri = (absolutePath) => pathToFileURL(absolutePath).href;

// Benchmarks load this module outside Jest.
const registerCleanup = globalThis.afterAll ?? ((cleanUp) => process.on("exit", cleanUp));
registerCleanup(() => removeRecursively(DEVICES_DIRECTORY));

function getFileSize(absolutePath) {
  const stats = fs.statSync(absolutePath, { throwIfNoEntry: false });
  return stats?.isFile() ? stats.size : null;
}

function createParentDirectory(absolutePath) {
  fs.mkdirSync(path.dirname(absolutePath), { recursive: true });
  return absolutePath;
}

function reportProgress(stream, totalByteCount, onProgress) {
  let byteCount = 0;
  stream.on("data", (chunk) => {
    byteCount += chunk.length;
    onProgress(byteCount, totalByteCount);
  });
}

function sendRequest(url, { method, headers, signal }, bodyStream) {
  return new Promise((resolve, reject) => {
    const request = http.request(url, { method, headers, agent: false }, resolve);
    request.on("error", reject);
    signal.addEventListener("abort", () => request.destroy(new Error("Request aborted")));
    if (bodyStream) bodyStream.on("error", reject).pipe(request);
    else request.end();
  });
}

/** The driver under `createFiles` in tests: a temporary directory, and real HTTP. */
export function createTestFileSystem() {
  const createContainerPath = () => path.join(DEVICES_DIRECTORY, randomUUID());
  let containerDirectory = createContainerPath();
  let isDiskFull = false;

  const resolvePath = (relativePath) => path.join(containerDirectory, "Documents", relativePath);
  const getCacheDirectory = () => path.join(containerDirectory, "Caches");

  function prepareWrite(relativePath) {
    if (isDiskFull) throw new Error("ENOSPC (No space left on device)");
    return createParentDirectory(resolvePath(relativePath));
  }

  const fileSystem = {
    getUri: async (relativePath) =>
      getFileSize(resolvePath(relativePath)) === null ? null : toUri(resolvePath(relativePath)),

    getUriSize: async (uri) => getFileSize(fileURLToPath(uri)),

    async listFiles(directory) {
      if (!fs.existsSync(resolvePath(directory))) return [];
      return fs
        .readdirSync(resolvePath(directory), { recursive: true })
        .map((name) => `${directory}/${name}`)
        .map((filePath) => ({ path: filePath, size_bytes: getFileSize(resolvePath(filePath)) }))
        .filter((file) => file.size_bytes !== null);
    },

    getDirectorySize: async (directory) =>
      sumBy(await fileSystem.listFiles(directory), (file) => file.size_bytes),

    copy: async (uri, relativePath) =>
      fs.copyFileSync(fileURLToPath(uri), prepareWrite(relativePath)),

    move: async (sourcePath, relativePath) =>
      fs.renameSync(resolvePath(sourcePath), prepareWrite(relativePath)),

    write: async (relativePath, content, encoding) =>
      fs.writeFileSync(prepareWrite(relativePath), content, encoding),

    remove: async (relativePath) => removeRecursively(resolvePath(relativePath)),

    async download(url, relativePath, { onProgress, signal }) {
      const destination = prepareWrite(relativePath);
      const response = await sendRequest(url, { method: "GET", signal });
      if (response.statusCode !== 200) {
        response.destroy();
        throw new Error(`response has status ${response.statusCode}`);
      }
      reportProgress(response, Number(response.headers["content-length"]), onProgress);
      await pipeline(response, fs.createWriteStream(destination));
    },

    async upload(uri, url, { headers, onProgress, ...options }) {
      const byteCount = getFileSize(fileURLToPath(uri));
      const bodyStream = fs.createReadStream(fileURLToPath(uri));
      reportProgress(bodyStream, byteCount, onProgress);
      const response = await sendRequest(
        url,
        { ...options, headers: { ...headers, "content-length": byteCount } },
        bodyStream,
      );
      return { status: response.statusCode, body: await readText(response) };
    },
  };

  return {
    fileSystem,
    controls: {
      /** Writes a string or bytes where a camera or picker would, and returns the uri. */
      createCacheFile(name, content) {
        const filePath = path.join(getCacheDirectory(), randomUUID(), name);
        fs.writeFileSync(createParentDirectory(filePath), content);
        return toUri(filePath);
      },
      readUri: (uri) => fs.readFileSync(fileURLToPath(uri)),
      emptyCacheDirectory: () => removeRecursively(getCacheDirectory()),
      /** Changes every absolute path, as an iOS update does. */
      moveAppContainer() {
        const previousDirectory = containerDirectory;
        containerDirectory = createContainerPath();
        if (fs.existsSync(previousDirectory)) fs.renameSync(previousDirectory, containerDirectory);
      },
      setDiskFull(isFull) {
        isDiskFull = isFull;
      },
    },
  };
}

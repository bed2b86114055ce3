import fs from "node:fs";
import path from "node:path";
import { BUCKET_NAME } from "./objectStoreSettings.js";

/** Where the files are when `startBackend` is given no `objectDirectory`. */
export function getDefaultObjectDirectory(ports) {
  return path.resolve("build", `emulators-${ports.auth}`, "objects");
}

/** Reads and writes the object store's files directly, whether or not its server is running. */
export function openObjectDirectory(directory) {
  const getDiskPath = (filePath) => path.join(directory, BUCKET_NAME, filePath);
  return {
    async writeObject(filePath, bytes) {
      await fs.promises.mkdir(path.dirname(getDiskPath(filePath)), { recursive: true });
      await fs.promises.writeFile(getDiskPath(filePath), bytes);
    },

    /** The file's bytes, or null. */
    async readObject(filePath) {
      try {
        return await fs.promises.readFile(getDiskPath(filePath));
      } catch (error) {
        if (error.code === "ENOENT") return null;
        throw error;
      }
    },
  };
}

import {
  getDefaultObjectDirectory,
  openObjectDirectory,
} from "@threadmark/dev/objectStore/openObjectDirectory.js";
import { getTestPorts } from "@threadmark/dev/runner/backendSettings.js";

/** Read and write the test object store's files by path, past its signatures. */
export const { readObject, writeObject } = openObjectDirectory(
  getDefaultObjectDirectory(getTestPorts()),
);

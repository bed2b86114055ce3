import fs from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";

/** The names, without extension and sorted, of the modules in `directory`. */
export function listModuleNames(directory) {
  const fileNames = fs.readdirSync(directory).filter((fileName) => fileName.endsWith(".js"));
  return fileNames.map((fileName) => path.basename(fileName, ".js")).sort();
}

export function importModule(directory, name) {
  return import(pathToFileURL(path.resolve(directory, `${name}.js`)).href);
}

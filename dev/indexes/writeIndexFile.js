import fs from "node:fs";
import { format, resolveConfig } from "prettier";
import { buildIndexFile } from "./buildIndexFile.js";

const INDEX_PATH = "firestore.indexes.json";

const content = buildIndexFile();
const options = { ...(await resolveConfig(INDEX_PATH)), filepath: INDEX_PATH };
fs.writeFileSync(INDEX_PATH, await format(JSON.stringify(content), options));
console.log(`Wrote ${content.indexes.length} composite indexes to ${INDEX_PATH}`);

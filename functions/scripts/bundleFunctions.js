// A deploy uploads only functions/build, so the domain workspace is bundled into it and the other
// dependencies are installed there from a generated package.json.
import { mapValues, omit } from "es-toolkit";
import { build } from "esbuild";
import { copyFile, readdir, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";

const NODE_VERSION = "22";
const functionsDirectory = path.resolve(import.meta.dirname, "..");
const outputDirectory = path.join(functionsDirectory, "build");

async function readJson(relativePath) {
  return JSON.parse(await readFile(path.join(functionsDirectory, relativePath), "utf8"));
}

/** Each direct dependency at its locked version, so a deploy runs what the tests ran. */
async function getExternalDependencies(manifest) {
  const { packages } = await readJson("../package-lock.json");
  return mapValues(
    omit(manifest.dependencies, ["@threadmark/domain"]),
    (_range, name) =>
      (packages[`functions/node_modules/${name}`] ?? packages[`node_modules/${name}`]).version,
  );
}

const manifest = await readJson("package.json");
const dependencies = await getExternalDependencies(manifest);

await rm(outputDirectory, { recursive: true, force: true });
await build({
  entryPoints: [path.join(functionsDirectory, manifest.main)],
  outdir: outputDirectory,
  bundle: true,
  // Keeps each `await import()` in its own chunk, which a cold start does not load.
  splitting: true,
  format: "esm",
  platform: "node",
  target: `node${NODE_VERSION}`,
  external: Object.keys(dependencies),
  sourcemap: true,
  logLevel: "info",
});

const deployManifest = {
  name: "threadmark-functions",
  version: manifest.version,
  private: true,
  type: "module",
  main: "index.js",
  engines: { node: NODE_VERSION },
  dependencies,
};
await writeFile(
  path.join(outputDirectory, "package.json"),
  JSON.stringify(deployManifest, null, 2),
);

// The Firebase CLI reads a project's settings, `.env.<project id>`, from the directory that it deploys.
for (const name of await readdir(functionsDirectory)) {
  if (name.startsWith(".env."))
    await copyFile(path.join(functionsDirectory, name), path.join(outputDirectory, name));
}

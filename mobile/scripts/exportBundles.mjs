import { execFileSync } from "node:child_process";
import { readdir, readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { findDevelopmentSources } from "./findDevelopmentSources.mjs";

const PLATFORMS = ["ios", "android"];
const projectDirectory = path.resolve(import.meta.dirname, "..");
const outputDirectory = path.resolve(projectDirectory, "../build/mobile");

// Settings go into the app's manifest at the native build, not into these bundles, so the export
// needs no real values.
const EXPORT_ONLY_SETTINGS = {
  THREADMARK_FIREBASE_API_KEY: "export-only",
  THREADMARK_FIREBASE_PROJECT_ID: "export-only",
  THREADMARK_DESKTOP_URL: "https://export-only.invalid",
};

function exportBundles() {
  const expoCliPath = createRequire(import.meta.url).resolve("expo/bin/cli");
  const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermesCompiler = process.platform !== "linux" || process.arch === "x64";
  const bytecodeArguments = hasHermesCompiler ? [] : ["--no-bytecode"];
  execFileSync(
    process.execPath,
    [
      expoCliPath,
      "export",
      ...platformArguments,
      ...bytecodeArguments,
      "--source-maps",
      "--output-dir",
      outputDirectory,
    ],
    {
      cwd: projectDirectory,
      stdio: "inherit",
      env: { ...EXPORT_ONLY_SETTINGS, ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  );
}

async function readBundleSources(platform) {
  const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
  const mapFileName = (await readdir(bundleDirectory)).find((name) => name.endsWith(".map"));
  return JSON.parse(await readFile(path.join(bundleDirectory, mapFileName), "utf8")).sources;
}

exportBundles();

for (const platform of PLATFORMS) {
  const sources = await readBundleSources(platform);
  const developmentSources = findDevelopmentSources(sources);
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle has development sources:\n${developmentSources.join("\n")}`,
    );
  }
  console.log(`${platform}: ${sources.length} sources, none from dev/, tests/ or react-native-web`);
}

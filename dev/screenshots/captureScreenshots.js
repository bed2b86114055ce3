import { attemptAsync, isEqual } from "es-toolkit";
import fs from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { getScreenshotPorts, getTestPorts } from "../runner/backendSettings.js";
import { checkPrerequisites, findProgram, SetupError } from "../runner/checkPrerequisites.js";
import { importModule, listModuleNames } from "../runner/discoverModules.js";
import { runScript } from "../runner/runScript.js";
import { startBackend } from "../runner/startBackend.js";
import { listSeedAreas, readSeededAreas, seedBackend } from "../seed/seedBackend.js";
import { exportPreview, servePreview } from "./browserPreview.js";
import { launchChromium } from "./launchChromium.js";
import { runScene } from "./runScene.js";
import { VARIANTS } from "./variants.js";
import { writeContactSheets } from "./writeContactSheets.js";

const SCENES_DIRECTORY = path.resolve("dev", "screenshots", "scenes");

function selectNames(requestedNames, knownNames, description) {
  const unknownName = requestedNames.find((name) => !knownNames.includes(name));
  if (unknownName) {
    throw new SetupError(`Unknown ${description} "${unknownName}". Use: ${knownNames.join(", ")}.`);
  }
  return requestedNames.length > 0 ? requestedNames : knownNames;
}

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      scene: { type: "string", default: "" },
      variants: { type: "string", default: "light" },
      "use-test-backend": { type: "boolean", default: false },
      reseed: { type: "boolean", default: false },
      "skip-export": { type: "boolean", default: false },
    },
  });
  const requestedVariants = values.variants === "all" ? [] : values.variants.split(",");
  return {
    areaNames: selectNames(positionals, listModuleNames(SCENES_DIRECTORY), "area"),
    variantNames: selectNames(requestedVariants, Object.keys(VARIANTS), "variant"),
    sceneFilter: values.scene.toLowerCase(),
    usesTestBackend: values["use-test-backend"],
    shouldReseed: values.reseed,
    shouldExport: !values["skip-export"],
  };
}

async function prepareTestBackend({ shouldReseed }) {
  const ports = getTestPorts();
  await fetch(`http://127.0.0.1:${ports.hub}`).catch(() => {
    throw new SetupError('The test backend is not running. Start it with "npm test -- --serve".');
  });
  const isSeeded = isEqual(await readSeededAreas(ports), listSeedAreas());
  if (shouldReseed || !isSeeded) await seedBackend({ ports });
  return ports;
}

async function prepareOwnBackend(startService) {
  const ports = getScreenshotPorts();
  await checkPrerequisites(ports, "THREADMARK_SCREENSHOT_PORT");
  await startService(() => startBackend({ ports }));
  await seedBackend({ ports });
  return ports;
}

function reportResult(name, errors) {
  console.log(`${errors.length > 0 ? "FAILED" : "ok    "}  ${name}`);
  errors.forEach((error) => console.error(error));
  if (errors.length > 0) process.exitCode = 1;
}

async function captureArea(areaName, { sceneFilter, ...settings }) {
  const outputDirectory = path.resolve("build", "screenshots", areaName);
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });
  const { default: scenes, captureOwnPages } = await importModule(SCENES_DIRECTORY, areaName);
  if (captureOwnPages) {
    const { browser, ports } = settings;
    const [error] = await attemptAsync(() => captureOwnPages({ browser, ports, outputDirectory }));
    reportResult(areaName, error ? [error] : []);
    console.log(`        ${outputDirectory}`);
    return;
  }

  const areaFilePaths = [];
  for (const [sceneName, scene] of Object.entries(scenes)) {
    if (!sceneName.toLowerCase().includes(sceneFilter)) continue;
    const { filePaths, errors } = await runScene(
      { ...settings, outputDirectory },
      sceneName,
      scene,
    );
    areaFilePaths.push(...filePaths);
    reportResult(`${areaName}: ${sceneName}`, errors);
  }
  const sheetPaths = await writeContactSheets(areaFilePaths, path.join(outputDirectory, "sheet"));
  sheetPaths.forEach((sheetPath) => console.log(`        ${sheetPath}`));
}

await runScript(async (startService) => {
  const options = parseOptions();
  findProgram("chromium");
  const [ports] = await Promise.all([
    options.usesTestBackend ? prepareTestBackend(options) : prepareOwnBackend(startService),
    options.shouldExport && exportPreview(startService),
  ]);
  const preview = await startService(servePreview);
  const { browser } = await startService(async () => {
    const browser = await launchChromium();
    return { browser, stop: () => browser.close() };
  });
  const url = `${preview.url}/?port=${ports.auth}`;
  for (const areaName of options.areaNames) {
    await captureArea(areaName, { ...options, browser, ports, url });
  }
});

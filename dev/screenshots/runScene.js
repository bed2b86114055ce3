import { kebabCase } from "es-toolkit";
import path from "node:path";
import { createPhoneDriver } from "./createPhoneDriver.js";
import { applyVariant, captureVariant, DEVICE_SCALE_FACTOR, VARIANTS } from "./variants.js";

const ACTION_TIMEOUT_MS = 25_000;
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

async function openPhonePage(browser) {
  const context = await browser.newContext({
    viewport: VARIANTS.light.viewport,
    deviceScaleFactor: DEVICE_SCALE_FACTOR,
    hasTouch: true,
    locale: "en-GB",
    timezoneId: "Europe/London",
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS });
  return page;
}

/**
 * Plays one scene on a fresh install of the app. Resolves with `{ filePaths, errors }`; a scene that
 * fails leaves a picture of where it stopped.
 */
export async function runScene({ browser, url, outputDirectory, variantNames }, sceneName, scene) {
  const page = await openPhonePage(browser);
  const filePaths = [];
  const errors = [];
  const consoleErrors = [];
  page.on("pageerror", (error) => errors.push(error.stack));
  page.on("console", (message) => message.type() === "error" && consoleErrors.push(message.text()));

  async function capture(name, { capturedVariantNames = variantNames, scrollTarget } = {}) {
    // A phone has no pointer to leave a control highlighted.
    await page.mouse.move(0, 0);
    for (const variantName of capturedVariantNames) {
      const suffix = variantName === "light" ? "" : `.${variantName}`;
      const filePath = path.join(outputDirectory, `${kebabCase(name)}${suffix}.png`);
      await captureVariant(page, VARIANTS[variantName], filePath, scrollTarget);
      filePaths.push(filePath);
    }
    await applyVariant(page, VARIANTS.light);
  }

  try {
    await page.goto(url);
    await scene(createPhoneDriver(page, capture));
  } catch (error) {
    errors.push(error.stack, ...new Set(consoleErrors));
    await capture(`failed ${sceneName}`, { capturedVariantNames: ["light"] });
  } finally {
    await page.context().close();
  }
  return { filePaths, errors };
}

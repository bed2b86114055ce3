import { scaleText, setFontScale } from "./textScaling.js";

const PHONE_VIEWPORT = { width: 390, height: 844 };
const DEFAULTS = { viewport: PHONE_VIEWPORT, colorScheme: "light", fontScale: 1 };
const IDLE_MS = 300;
const IDLE_TIMEOUT_MS = 5000;

export const DEVICE_SCALE_FACTOR = 2;
export const VARIANTS = {
  light: DEFAULTS,
  dark: { ...DEFAULTS, colorScheme: "dark" },
  narrow: { ...DEFAULTS, viewport: { width: 320, height: 640 } },
  "large-text": { ...DEFAULTS, fontScale: 2 },
};

/** Runs in the page. Resolves when the DOM stops changing, or after `timeoutMs` of an animation. */
function waitForIdleDocument({ idleMs, timeoutMs }) {
  return new Promise((resolve) => {
    let changedAt = Date.now();
    const deadline = changedAt + timeoutMs;
    const observer = new MutationObserver(() => (changedAt = Date.now()));
    observer.observe(document, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    const timer = setInterval(() => {
      const hasImages = [...document.images].every((image) => image.complete);
      if (Date.now() < deadline && !(hasImages && Date.now() - changedAt > idleMs)) return;
      clearInterval(timer);
      observer.disconnect();
      resolve();
    }, 50);
  });
}

export async function applyVariant(page, { viewport, colorScheme, fontScale }) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate(setFontScale, fontScale);
}

export const scrollToCenter = (locator) =>
  locator.evaluate((element) => element.scrollIntoView({ block: "center" }));

/** Saves the page as `variant` shows it, with the optional `scrollTarget` locator in the middle. */
export async function captureVariant(page, variant, filePath, scrollTarget) {
  await applyVariant(page, variant);
  const waitForIdle = () =>
    page.evaluate(waitForIdleDocument, { idleMs: IDLE_MS, timeoutMs: IDLE_TIMEOUT_MS });
  async function saveScreenshot() {
    if (scrollTarget) await scrollToCenter(scrollTarget);
    await page.screenshot({ path: filePath });
  }

  await waitForIdle();
  if (variant.fontScale === 1) {
    await saveScreenshot();
    return;
  }
  const animations = await page.evaluateHandle(scaleText, variant.fontScale);
  await waitForIdle();
  await saveScreenshot();
  await animations.evaluate((list) => list.forEach((animation) => animation.cancel()));
}

const PHONE_VIEWPORT = { width: 390, height: 844 };
const DEFAULTS = { viewport: PHONE_VIEWPORT, colorScheme: "light", textScale: 1 };
const IDLE_MS = 300;
const IDLE_TIMEOUT_MS = 5000;

export const DEVICE_SCALE_FACTOR = 2;
export const VARIANTS = {
  light: DEFAULTS,
  dark: { ...DEFAULTS, colorScheme: "dark" },
  narrow: { ...DEFAULTS, viewport: { width: 320, height: 640 } },
  "large-text": { ...DEFAULTS, textScale: 2 },
};

/** Runs in the page. A browser has no system text size, so each text is scaled by its own style. */
function scaleText(textScale) {
  // Icons are characters of the Private Use Area, and keep their size.
  const texts = [...document.querySelectorAll("[dir=auto], [dir=auto] span, input, textarea")]
    .filter((element) => !/^\p{Private_Use}+$/u.test(element.textContent))
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
  const scale = (length) => (length === "normal" ? length : `${parseFloat(length) * textScale}px`);
  // An animation overrides inline styles without changing them, so cancelling it restores the text.
  return texts.map(({ element, fontSize, lineHeight }) =>
    element.animate(
      { fontSize: scale(fontSize), lineHeight: scale(lineHeight) },
      { fill: "forwards" },
    ),
  );
}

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

export async function applyVariant(page, { viewport, colorScheme }) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
}

/** Saves the page as `variant` shows it. */
export async function captureVariant(page, variant, filePath) {
  await applyVariant(page, variant);
  const waitForIdle = () =>
    page.evaluate(waitForIdleDocument, { idleMs: IDLE_MS, timeoutMs: IDLE_TIMEOUT_MS });
  await waitForIdle();
  if (variant.textScale === 1) {
    await page.screenshot({ path: filePath });
    return;
  }
  const animations = await page.evaluateHandle(scaleText, variant.textScale);
  await waitForIdle();
  await page.screenshot({ path: filePath });
  await animations.evaluate((list) => list.forEach((animation) => animation.cancel()));
}

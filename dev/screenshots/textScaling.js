// These run in the page, in place of a phone's text size setting.

/** Sets the `fontScale` that the app's layouts see; see standIns/followBrowserFontSize.js. */
export function setFontScale(fontScale) {
  document.documentElement.style.fontSize = `${fontScale * 100}%`;
  window.visualViewport.dispatchEvent(new Event("resize"));
}

/** Enlarges each text as a phone would, and returns the animations that hold its size. */
export function scaleText(fontScale) {
  const TEXT_SELECTOR = "[dir=auto], [dir=auto] span, input, textarea";

  // The scaling props never reach the DOM, so they are read from the element's React ancestors.
  function getMaxScale(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith("__reactFiber"))];
    for (; fiber; fiber = fiber.return) {
      if (fiber.stateNode instanceof Element && !fiber.stateNode.matches(TEXT_SELECTOR)) break;
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  const keyframes = [...document.querySelectorAll(TEXT_SELECTOR)].map((element) => {
    const scale = Math.min(fontScale, getMaxScale(element));
    const scaleLength = (length) =>
      length === "normal" ? length : `${parseFloat(length) * scale}px`;
    const { fontSize, lineHeight } = getComputedStyle(element);
    return [element, { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) }];
  });
  // An animation overrides inline styles without changing them, so cancelling it restores the text.
  return keyframes.map(([element, keyframe]) => element.animate(keyframe, { fill: "forwards" }));
}

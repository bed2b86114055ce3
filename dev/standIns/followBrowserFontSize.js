import { Dimensions } from "react-native";

const DEFAULT_FONT_SIZE_PX = 16;

/**
 * Reports the page's root font size as the window's `fontScale`, which is otherwise always 1 in a
 * browser. Call it before the first render, so that this listener runs before any component's.
 */
export function followBrowserFontSize() {
  Dimensions.addEventListener("change", ({ window: dimensions }) => {
    const { fontSize } = getComputedStyle(document.documentElement);
    dimensions.fontScale = parseFloat(fontSize) / DEFAULT_FONT_SIZE_PX;
  });
}

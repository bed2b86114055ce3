import { createContext, useContext } from "react";
import { SPACING } from "../../styles/index.js";

export const ScreenLayoutContext = createContext({ footerHeight: 0, bottomClearance: 0 });

/** The content style that keeps a scrolling body clear of the home bar and the floating action. */
export function useBodyContentStyle() {
  const { bottomClearance } = useContext(ScreenLayoutContext);
  return {
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.gutter,
    paddingBottom: SPACING.gutter + bottomClearance,
  };
}

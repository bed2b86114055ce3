/** The same in both themes, since many scanners cannot read an inverted code. */
export const QR_COLORS = { module: "#000000", background: "#FFFFFF" };

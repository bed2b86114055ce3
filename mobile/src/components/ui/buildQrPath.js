import createQrCode from "qrcode-generator";

// ISO 18004 asks for a clear margin of four modules.
const MARGIN_MODULES = 4;
const AUTOMATIC_VERSION = 0;

/** `text` as a QR code: an SVG `path` in a square view box of `size` units, margin included. */
export function buildQrPath(text) {
  const qrCode = createQrCode(AUTOMATIC_VERSION, "M");
  // The library takes one byte from each character, so it is given the UTF-8 bytes.
  qrCode.addData(String.fromCharCode(...new TextEncoder().encode(text)));
  qrCode.make();

  const moduleCount = qrCode.getModuleCount();
  let path = "";
  for (let row = 0; row < moduleCount; row += 1) {
    for (let column = 0; column < moduleCount; column += 1) {
      if (qrCode.isDark(row, column)) {
        path += `M${column + MARGIN_MODULES} ${row + MARGIN_MODULES}h1v1h-1z`;
      }
    }
  }
  return { path, size: moduleCount + 2 * MARGIN_MODULES };
}

// SVG fragments of an architectural plan. Coordinates are plan units, 40 to the metre.
export const INK = "#1f2937";
export const THIN_INK = "#6b7280";
const FIRE_LINE = "#dc2626";
const OUTLINE = `fill="none" stroke="${THIN_INK}" stroke-width="0.8"`;

export function drawLine(x1, y1, x2, y2, width = 0.8, color = THIN_INK, attributes = "") {
  return `<path d="M${x1} ${y1}L${x2} ${y2}" stroke="${color}" stroke-width="${width}" ${attributes}/>`;
}

export function drawBox(x, y, width, height, radius = 0) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" ${OUTLINE}/>`;
}

export function drawText(
  x,
  y,
  text,
  { size = 10, weight = 400, anchor = "middle", color = INK } = {},
) {
  return `<text x="${x}" y="${y}" font-size="${size}" font-weight="${weight}" text-anchor="${anchor}" fill="${color}">${text}</text>`;
}

export function drawRoomLabel(x, y, name, note = "") {
  return (
    drawText(x, y, name.toUpperCase(), { size: 9.5 }) +
    drawText(x, y + 12, note, { size: 7.5, color: THIN_INK })
  );
}

export function drawPartition(x1, y1, x2, y2) {
  return drawLine(x1, y1, x2, y2, 3.5, INK, 'stroke-linecap="square"');
}

/** A wall that bounds a fire compartment. */
export function drawFireWall(x1, y1, x2, y2) {
  return (
    drawLine(x1, y1, x2, y2, 8, INK, 'stroke-linecap="square"') +
    drawLine(x1, y1, x2, y2, 1.6, FIRE_LINE, 'stroke-dasharray="10 4 2 4"')
  );
}

export function drawExternalWall(x, y, width, height) {
  const box = `x="${x}" y="${y}" width="${width}" height="${height}" fill="none"`;
  return `<rect ${box} stroke="${INK}" stroke-width="15"/><rect ${box} stroke="#fff" stroke-width="2.5"/>`;
}

function positionSymbol(x, y, angle, content) {
  return `<g transform="translate(${x} ${y}) rotate(${angle})">${content}</g>`;
}

/** Centred on `x`, `y`. At `angle` 0 the wall is horizontal and the leaf opens upwards. */
export function drawDoor(x, y, angle, width = 36) {
  const half = width / 2;
  return positionSymbol(
    x,
    y,
    angle,
    `<rect x="${-half}" y="-8" width="${width}" height="16" fill="#fff"/>
     ${drawLine(-half, 0, -half, -width, 2, INK)}
     <path d="M${-half} ${-width}A${width} ${width} 0 0 1 ${half} 0" ${OUTLINE}/>`,
  );
}

export function drawWindow(x, y, angle, width = 70) {
  const half = width / 2;
  return positionSymbol(
    x,
    y,
    angle,
    `<rect x="${-half}" y="-7.5" width="${width}" height="15" fill="#fff" stroke="${INK}"/>
     ${drawLine(-half, -2, half, -2)}${drawLine(-half, 2, half, 2)}`,
  );
}

/** A lift or a service shaft. */
export function drawShaft(x, y, width, height) {
  return (
    drawBox(x, y, width, height) +
    drawLine(x, y, x + width, y + height) +
    drawLine(x + width, y, x, y + height)
  );
}

export function drawStair(x, y, width, height) {
  const treads = Array.from({ length: Math.floor(height / 12) + 1 }, (_, index) =>
    drawLine(x, y + index * 12, x + width, y + index * 12),
  );
  const arrow = `M${x + width / 4} ${y}v${height + 24}h${width / 2}v${-height - 24}l-4 9m4 -9l4 9`;
  return `${treads.join("")}${drawLine(x + width / 2, y, x + width / 2, y + height, 3, INK)}<path d="${arrow}" ${OUTLINE}/>`;
}

/** A duct from (`x`, `y1`) to (`x`, `y2`), with a fire damper at `damperY`. */
export function drawDuct(x, y1, y2, damperY) {
  return `<rect x="${x - 9}" y="${y1}" width="18" height="${y2 - y1}" fill="none" stroke="#2563eb" stroke-dasharray="5 3"/>
    <rect x="${x - 12}" y="${damperY - 7}" width="24" height="14" fill="#fff" stroke="${FIRE_LINE}" stroke-width="1.5"/>
    ${drawLine(x - 12, damperY + 7, x + 12, damperY - 7, 1.5, FIRE_LINE)}`;
}

export function drawPipes(x, y) {
  return [-13, 0, 13]
    .map((offset) => `<circle cx="${x + offset}" cy="${y}" r="4.5" fill="#fff" stroke="${INK}"/>`)
    .join("");
}

export function drawBed(x, y) {
  return (
    drawBox(x, y, 58, 78, 2) +
    drawBox(x + 5, y + 5, 21, 13, 4) +
    drawBox(x + 32, y + 5, 21, 13, 4) +
    drawLine(x, y + 25, x + 58, y + 25)
  );
}

export function drawSofa(x, y) {
  return drawBox(x, y, 32, 80, 5) + drawBox(x + 8, y + 7, 24, 33) + drawBox(x + 8, y + 40, 24, 33);
}

export function drawTable(x, y) {
  const chairs = [6, 28].flatMap((offset) => [
    drawBox(x + offset, y - 12, 16, 10, 3),
    drawBox(x + offset, y + 32, 16, 10, 3),
  ]);
  return drawBox(x, y, 50, 30, 2) + chairs.join("");
}

export function drawBathroomFittings(x, y) {
  return (
    drawBox(x, y, 28, 68) +
    drawBox(x + 4, y + 4, 20, 60, 9) +
    drawBox(x + 38, y, 20, 16, 7) +
    drawBox(x + 68, y, 18, 7) +
    drawBox(x + 70, y + 7, 14, 19, 7)
  );
}

export function drawWorktop(x, y, height) {
  const hobRings = [0, 1, 2, 3].map((index) =>
    drawBox(x + 3 + (index % 2) * 10, y + 12 + Math.floor(index / 2) * 10, 8, 8, 4),
  );
  return drawBox(x, y, 24, height) + hobRings.join("") + drawBox(x + 4, y + height - 44, 16, 28, 3);
}

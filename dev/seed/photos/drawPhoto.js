export const PHOTO_SIZE = { width: 1200, height: 900 };

const WALL_COLORS = ["#ded9cd", "#d5dbd6", "#e4dccb", "#cfd4db"];
const LEAF_COLORS = ["#a9743f", "#7d4a2b", "#2f4d68", "#b98d55", "#3d5a48", "#7b2f2f"];

function drawRectangle(x, y, width, height, fill, attributes = "") {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" ${attributes}/>`;
}

function drawCaption(x, y, text, size, fill) {
  return `<text x="${x}" y="${y}" font-size="${size}" font-weight="700" text-anchor="middle" fill="${fill}">${text}</text>`;
}

function drawRepeated(count, drawItem) {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join("");
}

function drawDoor(variant, hasDefect) {
  const leafColor = LEAF_COLORS[variant % LEAF_COLORS.length];
  const visionPanel = drawRectangle(
    470,
    190,
    64,
    300,
    "#b9d3dc",
    'stroke="#4a3823" stroke-width="7"',
  );
  const letterPlate = drawRectangle(545, 540, 110, 30, "#c9ccd1", 'rx="3" stroke="#80858c"');
  // A door with a defect stands ajar, and its closer arm hangs loose.
  const leafOutline = hasDefect ? "M435 90L725 112V790L435 815Z" : "M435 90H765V815H435Z";
  return `
    ${drawRectangle(-100, 770, 1400, 45, "#f1efe9")}${drawRectangle(-100, 815, 1400, 200, "#6f747c")}
    ${drawRectangle(404, 60, 392, 755, "#f5f3ee", 'stroke="#bdb8ac" stroke-width="2"')}
    ${drawRectangle(431, 86, 338, 729, "#17140f")}
    <path d="${leafOutline}" fill="${leafColor}"/>
    ${drawRepeated(14, (index) => `<path d="M${446 + index * 20} 116q${(index % 3) * 5 - 5} 330 0 670" fill="none" stroke="#000" stroke-opacity=".06" stroke-width="${2 + (index % 4)}"/>`)}
    ${variant % 2 === 0 ? visionPanel : letterPlate}
    ${drawRepeated(3, (index) => drawRectangle(429, 170 + index * 255, 10, 52, "#b8bcc2"))}
    ${drawRectangle(455, 116, 115, 30, "#aeb3ba", 'rx="4"')}
    <path d="M550 118l${hasDefect ? "45 75" : "95 -36"}" stroke="#7c828a" stroke-width="8" stroke-linecap="round"/>
    <circle cx="630" cy="290" r="40" fill="#1450a3" stroke="#fff" stroke-width="3"/>
    ${drawCaption(630, 286, "Fire door", 14, "#fff")}${drawCaption(630, 304, "keep shut", 14, "#fff")}
    ${drawRectangle(690, 440, 22, 90, "#c9ccd1", 'rx="5"')}${drawRectangle(640, 462, 66, 13, "#e6e8eb", 'rx="6"')}
    ${drawRectangle(445, 725, 272, 60, "#b4b8be")}
    ${drawRectangle(880, 400, 56, 56, "#c62828", 'rx="4"')}${drawRectangle(892, 420, 32, 22, "#fff")}`;
}

function drawGapGauge(variant, hasDefect) {
  const gapWidth = hasDefect ? 74 : 34;
  return `
    ${drawRectangle(-100, -100, 680, 1100, LEAF_COLORS[variant % LEAF_COLORS.length])}
    ${drawRectangle(580, -100, gapWidth, 1100, "#14110d")}
    ${drawRectangle(580 + gapWidth, -100, 260, 1100, "#f2f0ea")}
    ${drawRectangle(568 + gapWidth, -100, 12, 1100, "#5b5148")}
    ${drawRectangle(330, 400, 560, 130, "#f7c948", 'rx="10" stroke="#9a7412" stroke-width="3"')}
    ${drawRepeated(22, (index) => drawRectangle(352 + index * 24.5, 400, 3, index % 5 === 0 ? 54 : 30, "#222"))}
    ${drawCaption(610, 502, "GAP GAUGE  mm", 30, "#222")}`;
}

function drawBlockwork() {
  return drawRepeated(35, (index) => {
    const row = Math.floor(index / 5);
    const x = (index % 5) * 320 - (row % 2) * 160 - 100;
    return drawRectangle(
      x,
      row * 150 - 60,
      320,
      150,
      "#a9a9a4",
      'stroke="#8b8b86" stroke-width="8"',
    );
  });
}

function drawSeal(variant, hasDefect) {
  const opening = hasDefect
    ? '<path d="M330 270l190 -40l330 30l50 190l-40 190l-340 20l-200 -50z" fill="#191715"/><path d="M350 560q60 -70 130 -10t120 20l-20 70l-220 -30z" fill="#e0c060"/>'
    : drawRectangle(300, 220, 620, 450, "#f4f2ec", 'stroke="#d9d5ca" stroke-width="16"');
  const pipeColors = ["#b8703a", "#8e949b", "#2c2f33"];
  const pipes = drawRepeated(3, (index) => {
    const x = 440 + index * 170;
    const collar = `<circle cx="${x}" cy="430" r="68" fill="#b3261e" stroke="#c9ccd1" stroke-width="9"/>`;
    const pipe = `<path d="M${x} 430l${(index - 1) * 130} 600" stroke-linecap="round"`;
    return `${hasDefect ? "" : collar}${pipe} stroke="${pipeColors[(index + variant) % 3]}" stroke-width="84"/>${pipe} stroke="#fff" stroke-opacity=".22" stroke-width="18"/>`;
  });
  const label =
    drawRectangle(950, 250, 170, 105, "#f7d84a") + drawCaption(1035, 310, "FIRE SEAL", 26, "#222");
  return drawBlockwork() + opening + pipes + (hasDefect ? "" : label);
}

function drawDamper(variant, hasDefect) {
  const bladeCount = hasDefect ? 3 : 8;
  const blades = drawRepeated(bladeCount, (index) =>
    drawRectangle(
      370,
      222 + index * 57,
      460,
      52,
      hasDefect ? "#96694a" : "#b9bec5",
      'stroke="#70757c" stroke-width="3"',
    ),
  );
  return `${drawBlockwork()}
    ${drawRectangle(300, 150, 600, 600, "#c8ccd2", 'stroke="#8a8f96" stroke-width="8"')}
    ${drawRectangle(365, 215, 470, 470, "#1c1e21")}${blades}
    ${drawRepeated(8, (index) => `<circle cx="${332 + (index % 2) * 536}" cy="${190 + Math.floor(index / 2) * 173}" r="9" fill="#6b7077"/>`)}
    ${drawRectangle(900, 340 + (variant % 3) * 40, 130, 190, "#e8722a", 'rx="12"')}`;
}

const DRAW_BY_SUBJECT = { door: drawDoor, gap: drawGapGauge, seal: drawSeal, damper: drawDamper };

/** An SVG picture of `subject`. `variant` changes the colours and the framing. */
export function drawPhoto({ subject, variant, hasDefect }) {
  const { width, height } = PHOTO_SIZE;
  const framing = `rotate(${(variant % 5) - 2} 600 450) translate(${(variant % 3) * 25 - 25} 0)`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="Liberation Sans, Arial, sans-serif">
    <radialGradient id="vignette" cx="45%" cy="30%" r="85%"><stop offset=".25" stop-opacity="0"/><stop offset="1" stop-opacity=".42"/></radialGradient>
    ${drawRectangle(0, 0, width, height, WALL_COLORS[variant % WALL_COLORS.length])}
    <g transform="${framing}">${DRAW_BY_SUBJECT[subject](variant, hasDefect)}</g>
    ${drawRectangle(0, 0, width, height, "url(#vignette)")}
  </svg>`;
}

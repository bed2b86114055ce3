const SCENE_WIDTH = 1200;
const SCENE_HEIGHT = 1600;

/** Draws a fire door in a corridor on a new canvas. `swayPx` moves it sideways, as a hand would. */
export function drawCameraScene(canvas = document.createElement("canvas"), swayPx = 0) {
  canvas.width = SCENE_WIDTH;
  canvas.height = SCENE_HEIGHT;
  const context = canvas.getContext("2d");

  function fillRectangle(fill, ...bounds) {
    context.fillStyle = fill;
    context.fillRect(...bounds);
  }

  function createGradient(line, startColor, endColor) {
    const gradient = context.createLinearGradient(...line);
    gradient.addColorStop(0, startColor);
    gradient.addColorStop(1, endColor);
    return gradient;
  }

  fillRectangle(createGradient([0, 0, 0, 1400], "#E4E0D6", "#BDB8AC"), 0, 0, 1200, 1400);
  fillRectangle(createGradient([0, 1400, 0, 1600], "#5B6270", "#7A8190"), 0, 1400, 1200, 200);
  fillRectangle("#F3F1EB", 0, 1350, 1200, 50);
  context.translate(swayPx, 0);
  fillRectangle("#F7F5F0", 290, 190, 620, 1210);
  fillRectangle("#2B2118", 326, 226, 548, 1174);
  fillRectangle(createGradient([330, 0, 870, 0], "#B88448", "#9C6A36"), 331, 232, 538, 1160);
  fillRectangle("#9AA1AC", 360, 246, 190, 46);
  fillRectangle("#6B4A26", 388, 388, 134, 444);
  fillRectangle(createGradient([400, 400, 510, 820], "#D5E6EE", "#93B3C4"), 400, 400, 110, 420);
  fillRectangle("#C9CDD4", 345, 1270, 510, 110);
  fillRectangle("#C9CDD4", 812, 800, 36, 150);
  fillRectangle("#EEF0F3", 720, 836, 120, 20);
  [340, 780, 1180].forEach((y) => fillRectangle("#C9CDD4", 322, y, 14, 70));

  context.fillStyle = "#1D4ED8";
  context.arc(680, 560, 66, 0, 2 * Math.PI);
  context.fill();
  context.fillStyle = "#FFFFFF";
  context.font = "bold 22px sans-serif";
  context.textAlign = "center";
  context.fillText("Fire door", 680, 554);
  context.fillText("keep shut", 680, 582);
  return canvas;
}

import { describeMediaCapture, getMarkupPaths, getThumbnailPath } from "@threadmark/domain";
import { chunk } from "es-toolkit";
import {
  CONTENT_WIDTH,
  drawImageNotice,
  drawText,
  LEFT,
  measureText,
  reserveHeight,
  TEXT_STYLES,
} from "./pageLayout.js";

const COLUMN_COUNT = 3;
const GAP = 10;
const TILE_WIDTH = (CONTENT_WIDTH - GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT;
const MAX_TILE_HEIGHT = 170;

/** The path of the image that stands for `media` on paper, or null when there can be none. */
export function getPrintedImagePath(media) {
  if (media.is_unknown) return null;
  return media.kind === "video" ? getThumbnailPath(media) : media.storage_path;
}

function describeAbsence(media) {
  if (media.is_unknown) return "Photo missing: its details are not in the record";
  const subject = media.kind === "video" ? "Video still missing" : "Photo missing";
  return media.upload_state === "uploaded"
    ? `${subject}: it could not be read from storage`
    : `${subject}: the phone has not uploaded it`;
}

function getTileSize(image) {
  if (!image) return { width: TILE_WIDTH, height: 90 };
  // EXIF orientations 5 to 8 turn the stored pixels a quarter turn.
  const [width, height] =
    image.orientation > 4 ? [image.height, image.width] : [image.width, image.height];
  const scale = Math.min(TILE_WIDTH / width, MAX_TILE_HEIGHT / height);
  return { width: width * scale, height: height * scale };
}

function drawPhoto(document, image, media, { x, y, width, height }) {
  document.image(image, x, y, { width, height });
  if (media.markup.length === 0) return;
  document.save().rect(x, y, width, height).clip();
  document.translate(x, y).scale(width / media.width_px, height / media.height_px);
  for (const { d, stroke, strokeWidth } of getMarkupPaths(media)) {
    document.path(d).lineWidth(strokeWidth).lineCap("round").lineJoin("round").stroke(stroke);
  }
  document.restore();
}

/** Every one of `mediaItems`, whole, with its markup and capture time, or a notice in its position. */
export function drawMediaGrid(document, mediaItems, { template, timeZone, images }) {
  const tiles = mediaItems.map((media) => {
    const image = images.get(getPrintedImagePath(media));
    const { title, detail } = describeMediaCapture(media, template, timeZone);
    return { media, image, size: getTileSize(image), caption: `${title}\n${detail}` };
  });
  for (const rowTiles of chunk(tiles, COLUMN_COUNT)) {
    const heights = rowTiles.map(
      ({ size, caption }) =>
        size.height + 4 + measureText(document, caption, TEXT_STYLES.caption, TILE_WIDTH),
    );
    const rowHeight = Math.max(...heights);
    document.y += GAP;
    reserveHeight(document, rowHeight + 1);
    const y = document.y;
    rowTiles.forEach(({ media, image, size, caption }, index) => {
      const box = { x: LEFT + index * (TILE_WIDTH + GAP), y, ...size };
      if (image) drawPhoto(document, image, media, box);
      else drawImageNotice(document, describeAbsence(media), box);
      const captionBox = { x: box.x, y: y + size.height + 4, width: TILE_WIDTH };
      drawText(document, caption, TEXT_STYLES.caption, captionBox);
    });
    document.y = y + rowHeight;
  }
}

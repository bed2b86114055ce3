import { countBy } from "es-toolkit";
import { getInstant, isCalendarDate } from "../calendar/calendarDates.js";
import { AppError } from "../errors/AppError.js";
import { assertFileSize, CONTENT_TYPES, MAX_VIDEO_FILE_BYTES } from "../files/fileKinds.js";
import { formatCount } from "../vocabulary/formatting.js";

export const MAX_MEDIA_PER_HISTORY = 20;
export const MAX_VIDEO_DURATION_S = 60;

const VIDEO_EXTENSIONS = ["mp4", "mov"];
const EXIF_DATE_TIME_PATTERN = /^(\d{4}):(\d\d):(\d\d) ((?:[01]\d|2[0-3]):[0-5]\d):([0-5]\d)$/;
const EXIF_OFFSET_PATTERN = /^[+-](0\d|1[0-4]):[0-5]\d$/;

/** Checks a video from its metadata alone, before any of it is read, and returns its extension. */
export function validateVideo({ content_type, size_bytes, duration_s }) {
  // A recorder that stops at the limit overruns it by a few frames.
  if (Math.floor(duration_s) > MAX_VIDEO_DURATION_S) {
    throw new AppError("video_too_long", `duration_s is ${duration_s}`, { duration_s });
  }
  assertFileSize(size_bytes, MAX_VIDEO_FILE_BYTES);
  const extension = VIDEO_EXTENSIONS.find((candidate) => CONTENT_TYPES[candidate] === content_type);
  if (!extension) throw new AppError("video_format", `content_type is "${content_type}"`);
  return extension;
}

/** When a gallery photo was taken, or null: the time of its import is not evidence of that. */
export function getExifCaptureInstant(exif, timeZone) {
  const match = EXIF_DATE_TIME_PATTERN.exec(exif?.DateTimeOriginal);
  if (!match) return null;
  const [, year, month, day, time, seconds] = match;
  const date = `${year}-${month}-${day}`;
  if (!isCalendarDate(date) || year < "1970") return null;
  const minuteStart = EXIF_OFFSET_PATTERN.test(exif.OffsetTimeOriginal)
    ? `${date}T${time}${exif.OffsetTimeOriginal}`
    : getInstant(date, time, timeZone);
  return new Date(Date.parse(minuteStart) + seconds * 1000).toISOString();
}

/** "2 photos, 1 video"; empty when `media` is. */
export function formatMediaCount(media) {
  const counts = countBy(media, ({ kind }) => kind);
  return ["photo", "video"]
    .filter((kind) => counts[kind])
    .map((kind) => formatCount(counts[kind], kind))
    .join(", ");
}

/** "0:07", "1:00". */
export function formatVideoDuration(durationS) {
  const seconds = Math.round(durationS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

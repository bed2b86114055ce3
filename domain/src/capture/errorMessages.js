import { formatVideoDuration, MAX_MEDIA_PER_HISTORY, MAX_VIDEO_DURATION_S } from "./mediaRules.js";

export const CAPTURE_ERROR_MESSAGES = {
  camera_failed: "The camera could not take that. Try again.",
  image_unreadable: "That photo could not be read. Try another, or free up some space.",
  video_unreadable: "That video could not be read. Try another.",
  video_too_long: ({ duration_s }) =>
    `That video is ${formatVideoDuration(duration_s)} long. Trim it to ${MAX_VIDEO_DURATION_S} seconds in your gallery, then add it.`,
  video_format: "That kind of video cannot be added. Choose an MP4 or MOV file.",
  media_limit: `A history holds up to ${MAX_MEDIA_PER_HISTORY} photos and videos. Remove one to add another.`,
  picker_failed: "This phone could not open that. If it is kept online, download it first.",
  print_failed: "This phone could not print that. Try again, or share it instead.",
};

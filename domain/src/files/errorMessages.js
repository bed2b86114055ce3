import { formatByteCount } from "../vocabulary/formatting.js";

export const FILES_ERROR_MESSAGES = {
  already_uploaded: "Your earlier attempt was saved after all. Go back to see it.",
  cancelled: "Stopped. Nothing was changed.",
  file_missing: "The file cannot be found. It may have been moved, or not be uploaded yet.",
  file_empty: "That file is empty. Save it again, then choose it.",
  file_too_large: ({ max_bytes }) =>
    `That file is over the ${formatByteCount(max_bytes)} limit. Choose a smaller one.`,
  file_in_use: "That file is part of the record, so it cannot be removed.",
  file_transfer_refused: "File storage did not accept the file. Try again.",
  file_storage_unavailable: "File storage is not set up. Ask whoever runs Threadmark for you.",
};

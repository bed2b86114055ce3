import { formatByteCount, formatCount } from "@threadmark/domain";
import { sumBy } from "es-toolkit";
import { formatTimeOrDate } from "../shared/formatTimeOrDate.js";

function describeContents({ drawing_count, size_bytes, completed_at }, clock) {
  const updated = formatTimeOrDate(completed_at, clock);
  return `${formatCount(drawing_count, "drawing")}, ${formatByteCount(size_bytes)}, updated ${updated}`;
}

function describeProgress({ completed_count, drawing_count }) {
  if (drawing_count === null) return "Getting templates and rates";
  return `${completed_count} of ${formatCount(drawing_count, "drawing")} done`;
}

function describeEstimate(drawings) {
  const planSize = formatByteCount(sumBy(drawings, (drawing) => drawing.size_bytes));
  return `${formatCount(drawings.length, "drawing")}, ${planSize} plus photos`;
}

/** The icon and words for a result of `useDownload`. `clock` is `{ today, timeZone }`. */
export function describeDownload({ status, download, drawings, progress }, clock) {
  switch (status) {
    case "absent":
      return {
        icon: "cloud-download-outline",
        iconTone: "primary",
        title: "Download to work offline",
        subtitle: describeEstimate(drawings),
      };
    case "running":
      return {
        icon: "cloud-download-outline",
        iconTone: "primary",
        title: "Downloading",
        subtitle: describeProgress(progress),
      };
    case "paused":
      return {
        icon: "cloud-alert-outline",
        iconTone: "warning",
        title: "Download not finished",
        subtitle: "Some drawings may not open offline",
      };
    case "outdated":
      return {
        icon: "cloud-alert-outline",
        iconTone: "warning",
        title: "Update before you go",
        subtitle: "Some drawings or pins are not on this phone",
      };
    case "checking":
      return {
        icon: "cloud-outline",
        iconTone: "neutral",
        title: "Checking this phone",
        subtitle: describeContents(download, clock),
      };
    default:
      return {
        icon: "cloud-check-outline",
        iconTone: "success",
        title: "Ready to work offline",
        subtitle: describeContents(download, clock),
      };
  }
}

import { formatCount } from "@threadmark/domain";

/** "3 floors" or "No floors yet", for the unarchived `locations`. */
export function describeChildren(locations, noun) {
  const currentCount = locations.filter((location) => !location.archived).length;
  return currentCount > 0 ? formatCount(currentCount, noun) : `No ${noun}s yet`;
}

import { listDuePins } from "../rounds/rounds.js";
import { isPinOverdue } from "./pinState.js";

/** An empty list allows every value. `due` is "any", "due" or "overdue". */
export const EMPTY_PIN_FILTER = { statuses: [], disciplines: [], due: "any", archived: false };

const isAllowed = (allowedValues, value) =>
  allowedValues.length === 0 || allowedValues.includes(value);

export function filterPins(pins, filter, today) {
  const matchingPins = pins.filter(
    (pin) =>
      pin.archived === filter.archived &&
      isAllowed(filter.statuses, pin.status) &&
      isAllowed(filter.disciplines, pin.discipline) &&
      (filter.due !== "overdue" || isPinOverdue(pin, today)),
  );
  return filter.due === "due" ? listDuePins(matchingPins, today) : matchingPins;
}

const removeSeparators = (text) => text.toLowerCase().replace(/[\s\-_./:]/g, "");

/**
 * The pins whose reference, description or tag code holds `searchText`, ignoring case, spaces and
 * separators. An exact reference comes first; otherwise the order of `pins` is kept.
 */
export function searchPins(pins, tags, searchText) {
  const searchKey = removeSeparators(searchText);
  const isMatch = (text) => removeSeparators(text).includes(searchKey);
  const taggedPinIds = new Set(tags.filter((tag) => isMatch(tag.code)).map((tag) => tag.pin_id));
  const isExact = (pin) => removeSeparators(pin.asset_ref) === searchKey;
  const matchingPins = pins.filter(
    (pin) => isMatch(pin.asset_ref) || isMatch(pin.description) || taggedPinIds.has(pin.id),
  );
  return [...matchingPins.filter(isExact), ...matchingPins.filter((pin) => !isExact(pin))];
}

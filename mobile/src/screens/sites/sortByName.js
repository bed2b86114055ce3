import { compareText } from "@threadmark/domain";

export function sortByName(rows) {
  return [...rows].sort((left, right) => compareText(left.name, right.name));
}

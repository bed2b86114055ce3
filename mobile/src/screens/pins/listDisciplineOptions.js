import { DISCIPLINE_LABELS, DISCIPLINES } from "@threadmark/domain";

/** `{ value, label }` for each discipline that one of `pins` has. */
export function listDisciplineOptions(pins) {
  const disciplines = new Set(pins.map((pin) => pin.discipline));
  return DISCIPLINES.filter((value) => disciplines.has(value)).map((value) => ({
    value,
    label: DISCIPLINE_LABELS[value],
  }));
}

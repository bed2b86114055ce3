import { compareText, DISCIPLINE_LABELS, matchesSearch } from "@threadmark/domain";

/** List sections of the `templates` that match `searchText`, in name order. */
export function groupByDiscipline(templates, searchText) {
  return Object.entries(DISCIPLINE_LABELS).map(([discipline, title]) => ({
    title,
    rows: templates
      .filter((template) => template.discipline === discipline)
      .filter((template) => matchesSearch(searchText, template.name, title))
      .sort((left, right) => compareText(left.name, right.name)),
  }));
}

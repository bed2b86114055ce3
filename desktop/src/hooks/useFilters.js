import { parseReportFilters } from "@threadmark/domain";
import { pickBy } from "es-toolkit";
import { useMemo } from "react";
import { useSearchParams } from "react-router-dom";

// Choosing one of these clears the filters whose choices depend on it.
const DEPENDENT_FILTERS = {
  site_id: { building_id: null, floor_id: null, pin_id: null },
  building_id: { floor_id: null },
  discipline: { template_family_id: null },
};

export function buildSearch(filters) {
  return `?${new URLSearchParams(pickBy(filters, Boolean))}`;
}

/** The page's filters, which live in the URL so that a report can be bookmarked and shared. */
export function useFilters() {
  const [searchParams, setSearchParams] = useSearchParams();
  const search = searchParams.toString();
  const filters = useMemo(
    () => parseReportFilters(Object.fromEntries(new URLSearchParams(search))),
    [search],
  );

  function setFilters(changes) {
    const clearedFilters = Object.keys(changes).map((name) => DEPENDENT_FILTERS[name]);
    const nextFilters = Object.assign({}, filters, ...clearedFilters, changes);
    setSearchParams(buildSearch(nextFilters), { replace: true });
  }

  return {
    filters,
    setFilters,
    clearFilters: () => setSearchParams({}),
    /** The `value` and `onChange` props of one filter's control. */
    bindFilter: (name) => ({
      value: filters[name],
      onChange: (value) => setFilters({ [name]: value }),
    }),
  };
}

import {
  DISCIPLINE_LABELS,
  DUE_FILTER_LABELS,
  formatMonth,
  listForecastMonths,
  PIN_STATUS_LABELS,
} from "@threadmark/domain";
import { Button } from "primereact/button";
import { useMemo, useState } from "react";
import DateFilter from "../../components/DateFilter.jsx";
import LocationFilters from "../../components/LocationFilters.jsx";
import PeriodFilters from "../../components/PeriodFilters.jsx";
import SelectFilter, {
  listDistinctOptions,
  listLabelOptions,
} from "../../components/SelectFilter.jsx";
import TypedFilter from "../../components/TypedFilter.jsx";
import { useFilters } from "../../hooks/useFilters.js";
import { useSession } from "../../hooks/useSession.js";
import { usePinRows } from "./useComplianceReport.js";

const FURTHER_FILTERS = [
  "template_family_id",
  "due",
  "due_month",
  "person_id",
  "from",
  "to",
  "as_at",
];

/** Its choices come from the histories, which are read only once the list is opened. */
function InspectorFilter({ filters, onChange }) {
  const [hasOpened, setHasOpened] = useState(false);
  const { data, isLoading } = usePinRows(filters, {
    withHistories: true,
    enabled: hasOpened || Boolean(filters.person_id),
  });
  const options = useMemo(
    () =>
      listDistinctOptions(
        Object.values(data?.historiesByPin ?? {}).flat(),
        "created_by",
        (history) => history.created_by_name,
      ),
    [data],
  );
  return (
    <SelectFilter
      label="Inspector"
      value={filters.person_id}
      options={options}
      isLoadingOptions={isLoading}
      onShow={() => setHasOpened(true)}
      onChange={(person_id) => onChange({ person_id })}
    />
  );
}

export default function ComplianceFilters({ scopeRows }) {
  const { filters, setFilters, bindFilter } = useFilters();
  const { today } = useSession();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasFurtherFilter = FURTHER_FILTERS.some((name) => filters[name]);
  const showsFurtherFilters = isExpanded || hasFurtherFilter;
  const { floor_id, discipline } = filters;
  const options = useMemo(() => {
    const floorRows = (scopeRows ?? []).filter((row) => !floor_id || row.floor_id === floor_id);
    const disciplineRows = floorRows.filter((row) => !discipline || row.discipline === discipline);
    return {
      disciplines: listDistinctOptions(
        discipline ? [...floorRows, { discipline }] : floorRows,
        "discipline",
        (row) => DISCIPLINE_LABELS[row.discipline],
      ),
      templates: listDistinctOptions(
        disciplineRows,
        "template_family_id",
        (row) => row.template_name,
      ),
    };
  }, [scopeRows, floor_id, discipline]);

  return (
    <search className="card filter-bar filter-bar-with-action" aria-label="Filters">
      <LocationFilters filters={filters} onChange={setFilters} />
      <SelectFilter
        label="Discipline"
        options={options.disciplines}
        {...bindFilter("discipline")}
      />
      <SelectFilter
        label="Status"
        options={listLabelOptions(PIN_STATUS_LABELS)}
        {...bindFilter("status")}
      />
      <TypedFilter label="Asset" type="search" placeholder="Search" {...bindFilter("search")} />
      <Button
        text
        size="small"
        label={showsFurtherFilters ? "Fewer" : "More"}
        aria-label={showsFurtherFilters ? "Fewer filters" : "More filters"}
        disabled={hasFurtherFilter}
        onClick={() => setIsExpanded(!isExpanded)}
      />
      {showsFurtherFilters && (
        <div className="filter-row" onFocus={() => setIsExpanded(true)}>
          <SelectFilter
            label="Template"
            options={options.templates}
            {...bindFilter("template_family_id")}
          />
          <SelectFilter
            label="Due"
            allLabel="Any time"
            options={listLabelOptions(DUE_FILTER_LABELS)}
            {...bindFilter("due")}
          />
          <SelectFilter
            label="Due in month"
            allLabel="Any month"
            options={listForecastMonths(today).map((value) => ({
              value,
              label: formatMonth(value),
            }))}
            {...bindFilter("due_month")}
          />
          <InspectorFilter filters={filters} onChange={setFilters} />
          <PeriodFilters
            labels={["Inspected from", "Inspected to"]}
            period={filters}
            onChange={setFilters}
          />
          <DateFilter label="As at" max={today} {...bindFilter("as_at")} />
        </div>
      )}
    </search>
  );
}

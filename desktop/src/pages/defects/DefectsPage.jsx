import { DISCIPLINE_LABELS, formatCount, isStaff } from "@threadmark/domain";
import { pick, sumBy } from "es-toolkit";
import { useState } from "react";
import EmptyState from "../../components/EmptyState.jsx";
import LocationFilters from "../../components/LocationFilters.jsx";
import MetricCard from "../../components/MetricCard.jsx";
import PageHeader from "../../components/PageHeader.jsx";
import QueryResult from "../../components/QueryResult.jsx";
import ReportSkeleton from "../../components/ReportSkeleton.jsx";
import SelectFilter, { listLabelOptions } from "../../components/SelectFilter.jsx";
import TableExportButtons from "../../components/TableExportButtons.jsx";
import ViewTabs from "../../components/ViewTabs.jsx";
import { useFilters } from "../../hooks/useFilters.js";
import { useReportQuery } from "../../hooks/useReportQuery.js";
import { useSession } from "../../hooks/useSession.js";
import { NoAccessList, OpenDefectList } from "./DefectLists.jsx";
import { buildDefectsTable, buildNoAccessTable } from "./defectTables.js";
import { readDefects } from "./readDefects.js";

const VIEW_LABELS = { defects: "Open defects", noAccess: "No access" };
const AGED_DEFECT_DAYS = 30;

function DefectMetrics({ defects, noAccessPins }) {
  const [oldest] = defects;
  const waitingPins = noAccessPins.filter((pin) => pin.is_access_outstanding);
  return (
    <div className="metric-cards">
      <MetricCard
        label="Open defects"
        value={defects.length}
        tone={oldest && "danger"}
        caption={`In ${formatCount(new Set(defects.map((defect) => defect.building_id)).size, "building")}`}
      />
      <MetricCard
        label="Oldest"
        value={oldest ? formatCount(oldest.age_days, "day") : "–"}
        caption={oldest?.asset_ref}
      />
      <MetricCard
        label={`Open over ${AGED_DEFECT_DAYS} days`}
        value={defects.filter((defect) => defect.age_days > AGED_DEFECT_DAYS).length}
        caption="Counted from the first fail"
      />
      <MetricCard
        label="Waiting for access"
        value={waitingPins.length}
        caption={`After ${formatCount(
          sumBy(waitingPins, (pin) => pin.attempt_count),
          "attempt",
        )}`}
      />
    </div>
  );
}

export default function DefectsPage() {
  const { membership, timeZone, today } = useSession();
  const { filters, setFilters, bindFilter } = useFilters();
  const [view, setView] = useState("defects");
  const params = pick(filters, ["site_id", "building_id", "floor_id", "discipline"]);
  const query = useReportQuery("defects", readDefects, params);
  const { defects = [], noAccessPins = [] } = query.data ?? {};
  const isEmpty = defects.length + noAccessPins.length === 0;

  function buildTables() {
    const options = { timeZone, withTasks: isStaff(membership) };
    const tables = [buildDefectsTable(defects, options), buildNoAccessTable(noAccessPins, options)];
    return view === "defects" ? tables : tables.reverse();
  }

  function renderDefects() {
    if (isEmpty) {
      return (
        <EmptyState
          icon="check"
          tone="success"
          title="No open defects"
          message="A pin is listed here from a failed inspection until it passes or its remedial work is recorded."
        />
      );
    }
    return (
      <>
        <DefectMetrics defects={defects} noAccessPins={noAccessPins} />
        <section className="card table-card page-table fixed-table">
          <div className="row table-card-header">
            <h2>{VIEW_LABELS[view]}</h2>
            <ViewTabs label="Show" views={VIEW_LABELS} value={view} onChange={setView} />
          </div>
          {view === "defects" ? (
            <OpenDefectList defects={defects} />
          ) : (
            <NoAccessList pins={noAccessPins} />
          )}
        </section>
      </>
    );
  }

  return (
    <>
      <PageHeader title="Defects" subtitle="What failed, for how long, and where access is needed">
        <TableExportButtons
          name={`Defects ${today}`}
          disabled={isEmpty}
          buildTables={buildTables}
        />
      </PageHeader>
      <search className="card filter-bar" aria-label="Filters">
        <LocationFilters filters={filters} onChange={setFilters} />
        <SelectFilter
          label="Discipline"
          options={listLabelOptions(DISCIPLINE_LABELS)}
          {...bindFilter("discipline")}
        />
      </search>
      <QueryResult query={query} skeleton={<ReportSkeleton metricCount={4} />}>
        {renderDefects}
      </QueryResult>
    </>
  );
}

import { formatCount, formatDate } from "@threadmark/domain";
import { omit } from "es-toolkit";
import { Button } from "primereact/button";
import EmptyState from "../../components/EmptyState.jsx";
import NoPinsState from "../../components/NoPinsState.jsx";
import Notice from "../../components/Notice.jsx";
import PageHeader from "../../components/PageHeader.jsx";
import QueryResult from "../../components/QueryResult.jsx";
import ReportSkeleton from "../../components/ReportSkeleton.jsx";
import SummaryCards from "../../components/SummaryCards.jsx";
import { useFilters } from "../../hooks/useFilters.js";
import ComplianceExports from "./ComplianceExports.jsx";
import ComplianceFilters from "./ComplianceFilters.jsx";
import PinPanel from "./PinPanel.jsx";
import PinTable from "./PinTable.jsx";
import { useComplianceReport } from "./useComplianceReport.js";

export default function CompliancePage() {
  const { filters, setFilters, clearFilters } = useFilters();
  const { query, report, reportDate } = useComplianceReport(filters);
  const rows = report?.rows ?? [];
  const selectedRow = rows.find((row) => row.id === filters.pin_id) ?? rows[0];
  const isFiltered = Object.values(omit(filters, ["pin_id", "sort"])).some(Boolean);
  const subtitle = report && (
    <>
      {formatCount(rows.length, "pin matches", "pins match")} these filters
      {isFiltered && (
        <button className="link-button" onClick={clearFilters}>
          Clear all
        </button>
      )}
    </>
  );

  function renderReport({ catalog }) {
    if (rows.length === 0 && !isFiltered) return <NoPinsState />;
    if (rows.length === 0) {
      return (
        <EmptyState
          icon="filter"
          title="No pins to show"
          message="Widen the filters. Pins that are archived, or inside something archived, are left out."
        >
          <Button outlined label="Clear filters" onClick={clearFilters} />
        </EmptyState>
      );
    }
    return (
      <>
        <SummaryCards summary={report.summary} filters={filters} />
        <div className="report-split">
          <PinTable
            rows={rows}
            selectedRow={selectedRow}
            reportDate={reportDate}
            filters={filters}
            onChange={setFilters}
          />
          <PinPanel key={selectedRow.id} row={selectedRow} catalog={catalog} asAt={filters.as_at} />
        </div>
      </>
    );
  }

  return (
    <>
      <PageHeader title="Compliance report" subtitle={subtitle}>
        <ComplianceExports filters={filters} rowCount={rows.length} selectedRow={selectedRow} />
      </PageHeader>
      <ComplianceFilters scopeRows={query.data?.rows} />
      {filters.as_at && (
        <Notice tone="primary">
          This is the position at the end of {formatDate(filters.as_at)}, not today.
        </Notice>
      )}
      <QueryResult query={query} skeleton={<ReportSkeleton metricCount={5} />}>
        {renderReport}
      </QueryResult>
    </>
  );
}

import { formatAuditAction, formatCount, formatPeriod } from "@threadmark/domain";
import { useState } from "react";
import EmptyState from "../../components/EmptyState.jsx";
import PageHeader from "../../components/PageHeader.jsx";
import PeriodFilters from "../../components/PeriodFilters.jsx";
import QueryResult from "../../components/QueryResult.jsx";
import ReportSkeleton from "../../components/ReportSkeleton.jsx";
import SelectFilter, { listDistinctOptions } from "../../components/SelectFilter.jsx";
import SiteFilter from "../../components/SiteFilter.jsx";
import TableExportButtons from "../../components/TableExportButtons.jsx";
import TypedFilter from "../../components/TypedFilter.jsx";
import VerifyRecordDialog from "../../components/VerifyRecordDialog.jsx";
import { useFilters } from "../../hooks/useFilters.js";
import { buildAuditTable, filterAuditEvents, readAuditEvents } from "./auditEvents.js";
import AuditEventTable from "./AuditEventTable.jsx";
import { useAuditTrail } from "./useAuditTrail.js";

export default function AuditTrailPage() {
  const { filters, setFilters, bindFilter } = useFilters();
  const [verifiedPinId, setVerifiedPinId] = useState(null);
  const { query, period, scope, events, unfilteredEvents, showWholePeriod } =
    useAuditTrail(filters);
  const { catalog, isPartial } = query.data ?? {};
  const subtitle = catalog && (
    <>
      {isPartial && "The latest "}
      {formatCount(events.length, "change")} from {formatPeriod(period)}
      {isPartial && (
        <button className="link-button" onClick={showWholePeriod}>
          Show all
        </button>
      )}
    </>
  );
  // Their choices come from the events, so opening either list reads the whole period.
  const eventChoiceProps = { isLoadingOptions: query.isLoading, onShow: showWholePeriod };

  async function readTables({ readList, session: { timeZone } }) {
    const trail = await readAuditEvents(readList, { ...scope, timeZone });
    return [buildAuditTable(filterAuditEvents(trail.events, filters), { ...trail, timeZone })];
  }

  function renderEvents() {
    if (events.length === 0) {
      return (
        <EmptyState
          icon="history"
          title="No changes to show"
          message="Choose a longer period, or widen the other filters."
        />
      );
    }
    return <AuditEventTable events={events} catalog={catalog} onVerify={setVerifiedPinId} />;
  }

  return (
    <>
      <PageHeader title="Audit trail" subtitle={subtitle}>
        <TableExportButtons
          name={`Audit trail ${period.from} to ${period.to}`}
          disabled={events.length === 0}
          buildTables={readTables}
        />
      </PageHeader>
      <search className="card filter-bar" aria-label="Filters">
        <SiteFilter {...bindFilter("site_id")} />
        <SelectFilter
          label="Person"
          options={listDistinctOptions(unfilteredEvents, "actor_id", (event) => event.actor_name)}
          {...eventChoiceProps}
          {...bindFilter("person_id")}
        />
        <SelectFilter
          label="Action"
          options={listDistinctOptions(unfilteredEvents, "action", (event) =>
            formatAuditAction(event.action),
          )}
          {...eventChoiceProps}
          {...bindFilter("action")}
        />
        <TypedFilter label="Record" type="search" placeholder="Search" {...bindFilter("search")} />
        <PeriodFilters period={period} onChange={setFilters} />
      </search>
      <QueryResult query={query} skeleton={<ReportSkeleton />}>
        {renderEvents}
      </QueryResult>
      {verifiedPinId && (
        <VerifyRecordDialog
          pinId={verifiedPinId}
          catalog={catalog}
          onClose={() => setVerifiedPinId(null)}
        />
      )}
    </>
  );
}

import {
  addCalendarDays,
  formatAuditAction,
  formatCount,
  formatPeriod,
  resolvePeriod,
} from "@threadmark/domain";
import { useMemo, useState } from "react";
import EmptyState from "../../components/EmptyState.jsx";
import LocationFilters from "../../components/LocationFilters.jsx";
import PageHeader from "../../components/PageHeader.jsx";
import PeriodFilters from "../../components/PeriodFilters.jsx";
import QueryResult from "../../components/QueryResult.jsx";
import ReportSkeleton from "../../components/ReportSkeleton.jsx";
import SelectFilter, { listDistinctOptions } from "../../components/SelectFilter.jsx";
import TableExportButtons from "../../components/TableExportButtons.jsx";
import TypedFilter from "../../components/TypedFilter.jsx";
import VerifyRecordDialog from "../../components/VerifyRecordDialog.jsx";
import { useFilters } from "../../hooks/useFilters.js";
import { useReportQuery } from "../../hooks/useReportQuery.js";
import { useSession } from "../../hooks/useSession.js";
import { buildAuditTable, filterAuditEvents, readAuditEvents } from "./auditEvents.js";
import AuditEventTable from "./AuditEventTable.jsx";

const DEFAULT_PERIOD_DAYS = 30;
const NO_EVENTS = [];

export default function AuditTrailPage() {
  const { timeZone, today } = useSession();
  const { filters, setFilters, bindFilter } = useFilters();
  const [verifiedPinId, setVerifiedPinId] = useState(null);
  const period = resolvePeriod(filters, {
    from: addCalendarDays(today, -DEFAULT_PERIOD_DAYS),
    to: today,
  });
  const query = useReportQuery("auditEvents", readAuditEvents, period);
  const { catalog, events: periodEvents = NO_EVENTS } = query.data ?? {};
  const events = useMemo(() => filterAuditEvents(periodEvents, filters), [periodEvents, filters]);
  const subtitle =
    catalog && `${formatCount(events.length, "change")} from ${formatPeriod(period)}`;

  return (
    <>
      <PageHeader title="Audit trail" subtitle={subtitle}>
        <TableExportButtons
          name={`Audit trail ${period.from} to ${period.to}`}
          disabled={events.length === 0}
          buildTables={() => [buildAuditTable(events, { catalog, timeZone })]}
        />
      </PageHeader>
      <search className="card filter-bar" aria-label="Filters">
        <LocationFilters levelCount={1} filters={filters} onChange={setFilters} />
        <SelectFilter
          label="Person"
          options={listDistinctOptions(periodEvents, "actor_id", (event) => event.actor_name)}
          {...bindFilter("person_id")}
        />
        <SelectFilter
          label="Action"
          options={listDistinctOptions(periodEvents, "action", (event) =>
            formatAuditAction(event.action),
          )}
          {...bindFilter("action")}
        />
        <TypedFilter label="Record" type="search" placeholder="Search" {...bindFilter("search")} />
        <PeriodFilters period={period} onChange={setFilters} />
      </search>
      <QueryResult query={query} skeleton={<ReportSkeleton />}>
        {() =>
          events.length === 0 ? (
            <EmptyState
              icon="history"
              title="No changes to show"
              message="Choose a longer period, or widen the other filters."
            />
          ) : (
            <AuditEventTable events={events} catalog={catalog} onVerify={setVerifiedPinId} />
          )
        }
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

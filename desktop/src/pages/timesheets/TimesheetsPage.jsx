import {
  buildPayroll,
  canApproveEntry,
  formatPeriod,
  getWeekPeriod,
  isSubscriptionActive,
  resolvePeriod,
} from "@threadmark/domain";
import { Button } from "primereact/button";
import { useMemo, useState } from "react";
import EmptyState from "../../components/EmptyState.jsx";
import NamedPeriodFilter from "../../components/NamedPeriodFilter.jsx";
import PageHeader from "../../components/PageHeader.jsx";
import PeriodFilters from "../../components/PeriodFilters.jsx";
import QueryResult from "../../components/QueryResult.jsx";
import ReportSkeleton from "../../components/ReportSkeleton.jsx";
import SelectFilter, { listDistinctOptions } from "../../components/SelectFilter.jsx";
import SiteFilter from "../../components/SiteFilter.jsx";
import TableExportButtons from "../../components/TableExportButtons.jsx";
import { useFilters } from "../../hooks/useFilters.js";
import { useReportQuery } from "../../hooks/useReportQuery.js";
import { useSession } from "../../hooks/useSession.js";
import ApprovalDialog from "./ApprovalDialog.jsx";
import PayrollMetrics from "./PayrollMetrics.jsx";
import PayrollTable from "./PayrollTable.jsx";
import { buildPayrollTables } from "./payrollTables.js";
import { readTimesheets } from "./readTimesheets.js";
import UncountedNotice from "./UncountedNotice.jsx";

export default function TimesheetsPage() {
  const { company, membership, timeZone, today } = useSession();
  const { filters, setFilters, bindFilter } = useFilters();
  const [entriesToApprove, setEntriesToApprove] = useState(null);
  const [view, setView] = useState("week");
  const { from, to } = resolvePeriod(filters, {
    from: getWeekPeriod(today, -1).from,
    to: getWeekPeriod(today, 0).to,
  });
  const query = useReportQuery("timesheets", readTimesheets, { from, to });
  const { data: periodEntries } = query;
  const payroll = useMemo(() => {
    const entries = (periodEntries ?? []).filter(
      (entry) =>
        (!filters.site_id || entry.site_id === filters.site_id) &&
        (!filters.person_id || entry.user_id === filters.person_id),
    );
    return buildPayroll(entries, { from, to }, timeZone);
  }, [periodEntries, filters, from, to, timeZone]);

  const isExtended = company.extended_timesheets;
  const canApprove = (entry) =>
    isSubscriptionActive(company) && canApproveEntry(membership, company, entry);
  const approvableEntries = payroll.totals.entries.filter(canApprove);

  function renderPayroll() {
    if (payroll.rows.length === 0) {
      return (
        <EmptyState
          icon="clock"
          title="No hours in this period"
          message="Choose other dates. People record their hours under Settings in the phone app."
        />
      );
    }
    return (
      <>
        <PayrollMetrics payroll={payroll} isExtended={isExtended} />
        <PayrollTable
          payroll={payroll}
          view={view}
          onViewChange={setView}
          canApprove={canApprove}
          onApprove={setEntriesToApprove}
        />
      </>
    );
  }

  return (
    <>
      <PageHeader title="Timesheets" subtitle={`Hours from ${formatPeriod({ from, to })}`}>
        {approvableEntries.length > 0 && (
          <Button
            outlined
            label="Approve all"
            onClick={() => setEntriesToApprove(approvableEntries)}
          />
        )}
        <TableExportButtons
          name={`Payroll ${from} to ${to}`}
          disabled={payroll.rows.length === 0}
          buildTables={() => buildPayrollTables(payroll, { view, isExtended, timeZone })}
        />
      </PageHeader>
      <search className="card filter-bar" aria-label="Filters">
        <SiteFilter {...bindFilter("site_id")} />
        <SelectFilter
          label="Person"
          options={listDistinctOptions(
            periodEntries ?? [],
            "user_id",
            (entry) => entry.person_name,
          )}
          {...bindFilter("person_id")}
        />
        <NamedPeriodFilter period={{ from, to }} onChange={setFilters} />
        <PeriodFilters period={{ from, to }} onChange={setFilters} />
      </search>
      {payroll.uncounted_entries.length > 0 && (
        <UncountedNotice entries={payroll.uncounted_entries} timeZone={timeZone} />
      )}
      <QueryResult query={query} skeleton={<ReportSkeleton metricCount={isExtended ? 4 : 2} />}>
        {renderPayroll}
      </QueryResult>
      {entriesToApprove && (
        <ApprovalDialog entries={entriesToApprove} onClose={() => setEntriesToApprove(null)} />
      )}
    </>
  );
}

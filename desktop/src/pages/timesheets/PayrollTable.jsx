import {
  calculateWorkedMinutes,
  formatDate,
  formatDateTime,
  formatHours,
  formatMinutes,
  formatTime,
  WEEKDAY_NAMES,
} from "@threadmark/domain";
import { useState } from "react";
import ReportTable from "../../components/ReportTable.jsx";
import TwoLineCell from "../../components/TwoLineCell.jsx";
import ViewTabs from "../../components/ViewTabs.jsx";
import { useSession } from "../../hooks/useSession.js";
import ApprovalCell from "./ApprovalCell.jsx";
import { EXTENDED_HOURS } from "./payrollTables.js";

const VIEW_LABELS = { week: "By week", person: "By person" };

const formatOptionalHours = (minutes) => (minutes > 0 ? formatHours(minutes) : "–");

const SHIFTS_COLUMN = { header: "Shifts", expander: true, className: "narrow-column" };
const PERSON_COLUMN = {
  header: "Person",
  field: "person_name",
  body: (row) => <strong>{row.person_name}</strong>,
};
const TOTAL_COLUMN = {
  header: "Hours",
  field: "worked_min",
  align: "right",
  body: (row) => <strong>{formatHours(row.worked_min)}</strong>,
};
const EXTENDED_COLUMNS = Object.entries(EXTENDED_HOURS).map(([field, header]) => ({
  header,
  field,
  align: "right",
  body: (row) => formatOptionalHours(row[field]),
}));

const WEEK_COLUMNS = [
  {
    header: "Person and site",
    field: "person_name",
    body: (row) => (
      <TwoLineCell caption={row.site_name}>
        <strong>{row.person_name}</strong>
      </TwoLineCell>
    ),
  },
  {
    header: "Week starting",
    field: "week_start_on",
    className: "no-wrap",
    body: (row) => formatDate(row.week_start_on),
  },
  ...WEEKDAY_NAMES.map((name, index) => ({
    header: name.slice(0, 3),
    align: "right",
    body: (row) => formatOptionalHours(row.weekday_minutes[index]),
  })),
];

function ShiftList({ row }) {
  const { company, timeZone } = useSession();
  const extendedColumns = [
    { header: "Overtime", body: (entry) => formatOptionalHours(entry.overtime_min) },
    { header: "Travel", body: (entry) => formatOptionalHours(entry.travel_min) },
    { header: "Approved by", body: (entry) => entry.approved_by_name ?? "–" },
  ];
  const columns = [
    {
      header: "Shift",
      className: "no-wrap",
      body: (entry) =>
        `${formatDateTime(entry.start_at, timeZone)} to ${formatTime(entry.end_at, timeZone)}`,
    },
    { header: "Break", body: (entry) => formatMinutes(entry.break_min) },
    { header: "Hours", body: (entry) => formatHours(calculateWorkedMinutes(entry)) },
    ...(company.extended_timesheets ? extendedColumns : []),
    { header: "Note", body: (entry) => entry.note },
  ];
  return (
    <ReportTable label={`Shifts of ${row.person_name}`} rows={row.entries} columns={columns} />
  );
}

function describeRow({ person_name, site_name, week_start_on }) {
  return week_start_on
    ? `${person_name}, ${site_name}, week starting ${formatDate(week_start_on)}`
    : person_name;
}

export default function PayrollTable({ payroll, view, onViewChange, canApprove, onApprove }) {
  const isExtended = useSession().company.extended_timesheets;
  const [expandedRows, setExpandedRows] = useState({});
  const personColumns = isExtended ? [PERSON_COLUMN, ...EXTENDED_COLUMNS] : [PERSON_COLUMN];
  const approvalColumn = {
    header: "Approval",
    align: "right",
    body: (row) => (
      <ApprovalCell
        entries={row.entries}
        subject={describeRow(row)}
        canApprove={canApprove}
        onApprove={onApprove}
      />
    ),
  };
  const columns = [
    SHIFTS_COLUMN,
    ...(view === "week" ? WEEK_COLUMNS : personColumns),
    TOTAL_COLUMN,
    ...(isExtended ? [approvalColumn] : []),
  ];
  return (
    <section className="card table-card page-table">
      <div className="row table-card-header">
        <h2>Hours</h2>
        <ViewTabs label="Show" views={VIEW_LABELS} value={view} onChange={onViewChange} />
      </div>
      <ReportTable
        key={view}
        label="Hours"
        rows={view === "week" ? payroll.rows : payroll.people}
        columns={columns}
        expandedRows={expandedRows}
        onRowToggle={(event) => setExpandedRows(event.data)}
        rowExpansionTemplate={(row) => <ShiftList row={row} />}
      />
    </section>
  );
}

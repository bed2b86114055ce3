import {
  calculateWorkedMinutes,
  formatDate,
  formatDateTime,
  formatHours,
  formatMinutes,
  formatTime,
  WEEKDAY_NAMES,
} from "@threadmark/domain";
import { Button } from "primereact/button";
import { useState } from "react";
import Badge from "../../components/Badge.jsx";
import ReportTable from "../../components/ReportTable.jsx";
import TwoLineCell from "../../components/TwoLineCell.jsx";
import { useSession } from "../../hooks/useSession.js";

const formatOptionalHours = (minutes) => (minutes > 0 ? formatHours(minutes) : "–");

const HOURS_COLUMNS = [
  { header: "Shifts", expander: true, className: "narrow-column" },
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
  {
    header: "Hours",
    field: "worked_min",
    align: "right",
    body: (row) => <strong>{formatHours(row.worked_min)}</strong>,
  },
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

export default function PayrollTable({ rows, canApprove, onApprove }) {
  const { company } = useSession();
  const [expandedRows, setExpandedRows] = useState({});

  function renderApproval(row) {
    const approvableEntries = row.entries.filter(canApprove);
    if (approvableEntries.length > 0) {
      const name = `Approve ${row.person_name}, ${row.site_name}, week starting ${formatDate(row.week_start_on)}`;
      return (
        <Button
          outlined
          size="small"
          label="Approve"
          aria-label={name}
          onClick={() => onApprove(approvableEntries)}
        />
      );
    }
    return row.entries.every((entry) => entry.approved_at) ? (
      <Badge tone="success">Approved</Badge>
    ) : (
      <Badge tone="warning" icon="clock">
        Waiting
      </Badge>
    );
  }

  const approvalColumn = { header: "Approval", align: "right", body: renderApproval };
  return (
    <div className="card table-card page-table">
      <ReportTable
        label="Hours"
        rows={rows}
        columns={company.extended_timesheets ? [...HOURS_COLUMNS, approvalColumn] : HOURS_COLUMNS}
        expandedRows={expandedRows}
        onRowToggle={(event) => setExpandedRows(event.data)}
        rowExpansionTemplate={(row) => <ShiftList row={row} />}
      />
    </div>
  );
}

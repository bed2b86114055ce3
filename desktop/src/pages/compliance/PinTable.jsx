import {
  DISCIPLINE_LABELS,
  formatDate,
  formatDueDate,
  getCalendarDate,
  isPinOverdue,
} from "@threadmark/domain";
import ReportTable from "../../components/ReportTable.jsx";
import StatusBadge from "../../components/StatusBadge.jsx";
import TruncatedText from "../../components/TruncatedText.jsx";
import TwoLineCell from "../../components/TwoLineCell.jsx";
import { useSession } from "../../hooks/useSession.js";

export default function PinTable({ rows, selectedRow, reportDate, filters, onChange }) {
  const { timeZone } = useSession();
  const columns = [
    {
      header: "Asset",
      field: "asset_ref",
      body: (row) => <TruncatedText className="asset-link">{row.asset_ref}</TruncatedText>,
    },
    {
      header: "Floor",
      field: "floor_level",
      body: (row) => (
        <TwoLineCell
          caption={!filters.building_id && <TruncatedText>{row.building_name}</TruncatedText>}
        >
          <TruncatedText>{row.floor_name}</TruncatedText>
        </TwoLineCell>
      ),
    },
    {
      header: "Discipline",
      field: "discipline",
      className: "optional-column",
      headerClassName: "optional-column",
      body: (row) => DISCIPLINE_LABELS[row.discipline],
    },
    { header: "Status", field: "status", body: (row) => <StatusBadge status={row.status} /> },
    {
      header: "Last history",
      field: "last_history_at",
      className: "no-wrap",
      body: (row) =>
        row.last_history_at ? formatDate(getCalendarDate(row.last_history_at, timeZone)) : "–",
    },
    {
      header: "Next due",
      field: "next_due",
      className: "no-wrap",
      body: (row) => (
        <span className={isPinOverdue(row, reportDate) ? "text-danger" : undefined}>
          {row.next_due ? formatDueDate(row.next_due, reportDate) : "–"}
        </span>
      ),
    },
  ];
  return (
    <div className="card table-card pin-table">
      <ReportTable
        label="Pins"
        rows={rows}
        columns={columns}
        sort={filters.sort}
        onSort={(sort) => onChange({ sort })}
        selectionMode="single"
        selection={selectedRow}
        onSelectionChange={({ value }) => value && onChange({ pin_id: value.id })}
      />
    </div>
  );
}

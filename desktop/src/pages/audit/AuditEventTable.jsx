import { formatAuditAction, formatDateTime, listAuditChanges } from "@threadmark/domain";
import { Button } from "primereact/button";
import PinRecordButton from "../../components/pin/PinRecordButton.jsx";
import ReportTable from "../../components/ReportTable.jsx";
import TwoLineCell from "../../components/TwoLineCell.jsx";
import { useSession } from "../../hooks/useSession.js";

export default function AuditEventTable({ events, catalog, onVerify }) {
  const { timeZone } = useSession();
  const columns = [
    {
      header: "When and who",
      field: "occurred_at",
      style: { width: 168 },
      body: (event) => (
        <TwoLineCell caption={event.actor_name}>
          {formatDateTime(event.occurred_at, timeZone)}
        </TwoLineCell>
      ),
    },
    {
      header: "Action",
      field: "action",
      style: { width: "16%" },
      body: (event) => formatAuditAction(event.action),
    },
    {
      header: "Record",
      field: "entity_label",
      body: (event) => (
        <TwoLineCell caption={event.location_name}>
          {event.pin_id ? (
            <PinRecordButton pinId={event.pin_id}>{event.entity_label}</PinRecordButton>
          ) : (
            <strong>{event.entity_label}</strong>
          )}
        </TwoLineCell>
      ),
    },
    {
      header: "Changes",
      style: { width: "30%" },
      body: (event) => (
        <span className="caption">
          {listAuditChanges(event, { catalog, timeZone }).join(" · ")}
        </span>
      ),
    },
    {
      header: "Chain",
      align: "right",
      style: { width: 140 },
      body: (event) =>
        event.pin_id && (
          <Button
            text
            size="small"
            label="Verify record"
            aria-label={`Verify record of ${event.entity_label}`}
            onClick={() => onVerify(event.pin_id)}
          />
        ),
    },
  ];
  return (
    <div className="card table-card page-table fixed-table">
      <ReportTable label="Audit trail" rows={events} columns={columns} />
    </div>
  );
}

import { Button } from "primereact/button";
import Badge from "../../components/Badge.jsx";

/** Approves the `entries` of a table row, or says where they stand. `subject` names the row. */
export default function ApprovalCell({ entries, subject, canApprove, onApprove }) {
  const approvableEntries = entries.filter(canApprove);
  if (approvableEntries.length > 0) {
    return (
      <Button
        outlined
        size="small"
        label="Approve"
        aria-label={`Approve ${subject}`}
        onClick={() => onApprove(approvableEntries)}
      />
    );
  }
  return entries.every((entry) => entry.approved_at) ? (
    <Badge tone="success">Approved</Badge>
  ) : (
    <Badge tone="warning" icon="clock">
      Waiting
    </Badge>
  );
}

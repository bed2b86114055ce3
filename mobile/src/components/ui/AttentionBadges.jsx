import { formatCount } from "@threadmark/domain";
import Badge from "./Badge.jsx";
import StatusBadge from "./StatusBadge.jsx";

/** The defect and overdue counts of a `summarizePinCounts` result, where they are not zero. */
export default function AttentionBadges({ summary }) {
  return (
    <>
      {summary.defect > 0 && (
        <StatusBadge status="defect" label={formatCount(summary.defect, "defect")} />
      )}
      {summary.overdue > 0 && (
        <Badge
          outlined
          tone="danger"
          icon="clock-alert-outline"
          label={formatCount(summary.overdue, "overdue", "overdue")}
        />
      )}
    </>
  );
}

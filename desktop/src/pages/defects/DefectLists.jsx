import { formatCount, formatDate, formatDateTime, isStaff } from "@threadmark/domain";
import Badge from "../../components/Badge.jsx";
import { ASSET_COLUMN, LOCATION_COLUMN } from "../../components/pinColumns.jsx";
import ReportTable from "../../components/ReportTable.jsx";
import TwoLineCell from "../../components/TwoLineCell.jsx";
import { useSession } from "../../hooks/useSession.js";
import { describeTaskAssignment } from "./defectTables.js";

function Findings({ findings }) {
  if (findings.length === 0) return <span className="secondary">Failed with no check named</span>;
  return (
    <ul className="findings">
      {findings.map((finding, index) => (
        <li key={index}>{finding}</li>
      ))}
    </ul>
  );
}

export function OpenDefectList({ defects }) {
  const { membership, timeZone } = useSession();
  const tasksColumn = {
    header: "Open tasks",
    body: ({ tasks }) =>
      tasks.length === 0 ? (
        <span className="secondary">None</span>
      ) : (
        tasks.map((task) => (
          <TwoLineCell key={task.id} caption={describeTaskAssignment(task, timeZone)}>
            {task.title}
          </TwoLineCell>
        ))
      ),
  };
  const columns = [
    ASSET_COLUMN,
    LOCATION_COLUMN,
    {
      header: "Failed checks",
      style: { width: "31%" },
      body: (defect) => <Findings findings={defect.findings} />,
    },
    {
      header: "Open for",
      field: "age_days",
      style: { width: 160 },
      body: (defect) => (
        <TwoLineCell caption={`Since ${formatDate(defect.opened_on)}`}>
          <strong>{formatCount(defect.age_days, "day")}</strong>
        </TwoLineCell>
      ),
    },
    ...(isStaff(membership) ? [tasksColumn] : []),
  ];
  return (
    <ReportTable
      label="Open defects"
      rows={defects}
      columns={columns}
      emptyMessage="No pin here has an open defect."
    />
  );
}

export function NoAccessList({ pins }) {
  const { timeZone } = useSession();
  const columns = [
    ASSET_COLUMN,
    LOCATION_COLUMN,
    { header: "Attempts", field: "attempt_count", style: { width: 112 } },
    {
      header: "When and why",
      field: "last_attempt_at",
      style: { width: "34%" },
      body: ({ attempts }) =>
        attempts.map(({ id, effective_at, created_by_name, outcome_reason }) => (
          <TwoLineCell
            key={id}
            caption={`${formatDateTime(effective_at, timeZone)} · ${created_by_name}`}
          >
            {outcome_reason}
          </TwoLineCell>
        )),
    },
    {
      header: "Access",
      field: "is_access_outstanding",
      style: { width: 164 },
      body: (pin) =>
        pin.is_access_outstanding ? (
          <Badge tone="warning" icon="lock">
            Still needed
          </Badge>
        ) : (
          <Badge tone="success">Inspected since</Badge>
        ),
    },
  ];
  return (
    <ReportTable
      label="No access"
      rows={pins}
      columns={columns}
      emptyMessage="No attempt here has been recorded as no access."
    />
  );
}

import { useMutation, useQueryClient } from "@tanstack/react-query";
import {
  calculateWorkedMinutes,
  formatCount,
  formatHours,
  getErrorMessage,
  MAX_APPROVAL_COUNT,
  splitEntryByDay,
} from "@threadmark/domain";
import { chunk, sumBy } from "es-toolkit";
import { Button } from "primereact/button";
import { Dialog } from "primereact/dialog";
import Notice from "../../components/Notice.jsx";
import { useSession } from "../../hooks/useSession.js";

export default function ApprovalDialog({ entries, onClose }) {
  const { runCommand, timeZone } = useSession();
  const queryClient = useQueryClient();
  const approval = useMutation({
    async mutationFn() {
      for (const batch of chunk(entries, MAX_APPROVAL_COUNT)) {
        await runCommand("approveTimesheets", { timesheet_ids: batch.map((entry) => entry.id) });
      }
    },
    onSettled: () => queryClient.invalidateQueries(),
  });
  const hours = formatHours(sumBy(entries, calculateWorkedMinutes));
  const hasNightShift = entries.some((entry) => splitEntryByDay(entry, timeZone).length > 1);

  return (
    <Dialog visible header={`Approve ${hours} hours?`} draggable={false} onHide={onClose}>
      <div className="stack">
        <p className="secondary">
          This locks {formatCount(entries.length, "shift")} for payroll. An approved shift cannot be
          changed.
        </p>
        {hasNightShift && (
          <p className="secondary">
            A shift that crosses midnight is approved whole, so this can be more than the hours in
            the table.
          </p>
        )}
        {approval.isError && <Notice tone="danger">{getErrorMessage(approval.error)}</Notice>}
        <div className="actions">
          <Button outlined label="Cancel" onClick={onClose} />
          <Button
            autoFocus
            label="Approve"
            loading={approval.isPending}
            onClick={() => approval.mutate(undefined, { onSuccess: onClose })}
          />
        </div>
      </div>
    </Dialog>
  );
}

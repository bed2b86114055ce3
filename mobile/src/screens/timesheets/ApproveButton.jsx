import { calculateWorkedMinutes, formatCount, formatHours } from "@threadmark/domain";
import { sumBy, uniqBy } from "es-toolkit";
import { useState } from "react";
import ConfirmDialog from "../../components/dialogs/ConfirmDialog.jsx";
import Button from "../../components/ui/Button.jsx";
import { useCommand } from "../../hooks/useCommand.js";
import { useServices } from "../../hooks/useServices.js";

// One transaction validates and audits up to MAX_APPROVAL_COUNT entries.
const APPROVAL_TIMEOUT_MS = 60_000;

function describeOwners(entries) {
  const personCount = uniqBy(entries, (entry) => entry.user_id).length;
  return personCount === 1 ? (entries[0].created_by_name ?? "1 person") : `${personCount} people`;
}

/** Approves `entries`, which must not be empty, after a confirmation. */
export default function ApproveButton({ entries, ...buttonProps }) {
  const { haptics } = useServices();
  const approval = useCommand("approveTimesheets", { timeoutMs: APPROVAL_TIMEOUT_MS });
  const [isConfirming, setIsConfirming] = useState(false);
  const hours = formatHours(sumBy(entries, calculateWorkedMinutes));

  function handleDismiss() {
    approval.clearError();
    setIsConfirming(false);
  }

  async function handleApprove() {
    const { error } = await approval.run({ timesheet_ids: entries.map((entry) => entry.id) });
    if (error) return;
    haptics.signalSuccess();
    setIsConfirming(false);
  }

  return (
    <>
      <Button icon="check" onPress={() => setIsConfirming(true)} {...buttonProps} />
      <ConfirmDialog
        visible={isConfirming}
        title={`Approve ${formatCount(entries.length, "shift")}?`}
        message={`This locks ${hours} hours for ${describeOwners(entries)}, ready for payroll. They cannot be changed afterwards.`}
        confirmLabel="Approve"
        busy={approval.isRunning}
        error={approval.error}
        onConfirm={handleApprove}
        onDismiss={handleDismiss}
      />
    </>
  );
}

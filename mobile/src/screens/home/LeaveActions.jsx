import { formatCount } from "@threadmark/domain";
import { useState } from "react";
import ConfirmDialog from "../../components/dialogs/ConfirmDialog.jsx";
import Button from "../../components/ui/Button.jsx";
import ButtonRow from "../../components/ui/ButtonRow.jsx";
import { useNetworkStatus } from "../../hooks/useNetworkStatus.js";
import { useSessionActions } from "../../hooks/useSessionActions.js";
import { useUnsentCounts } from "../../hooks/useUnsentCounts.js";

/** Change company and Logout, which first warn of anything that leaving would hold up. */
export default function LeaveActions() {
  const { closeCompany, signOut } = useSessionActions();
  const { totalCount } = useUnsentCounts();
  const { isOnline } = useNetworkStatus();
  const [pendingAction, setPendingAction] = useState(null);

  const unsentWarning =
    totalCount > 0 &&
    `${formatCount(totalCount, "item has", "items have")} not been sent. Unsent work stays on this phone, and syncs when you next open this company.`;
  const offlineWarning = !isOnline && "You are offline, and need a connection to sign in again.";
  const actions = [
    { label: "Change company", warnings: [unsentWarning], run: () => closeCompany() },
    { label: "Logout", warnings: [unsentWarning, offlineWarning], run: () => signOut() },
  ];

  function handlePress(action) {
    if (action.warnings.some(Boolean)) setPendingAction(action);
    else action.run();
  }

  return (
    <>
      <ButtonRow>
        {actions.map((action) => (
          <Button
            key={action.label}
            variant="outline"
            compact
            label={action.label}
            onPress={() => handlePress(action)}
          />
        ))}
      </ButtonRow>
      {pendingAction && (
        <ConfirmDialog
          visible
          title={unsentWarning ? "You have unsent work" : "You have no connection"}
          message={pendingAction.warnings.filter(Boolean).join(" ")}
          confirmLabel={`${pendingAction.label} anyway`}
          cancelLabel="Stay"
          onConfirm={pendingAction.run}
          onDismiss={() => setPendingAction(null)}
        />
      )}
    </>
  );
}

import {
  calculateExtendedExpiry,
  EXTENSION_DAYS,
  formatCount,
  formatDateTime,
  getErrorMessage,
} from "@threadmark/domain";
import ConfirmDialog from "../../components/dialogs/ConfirmDialog.jsx";
import DetailItem from "../../components/ui/DetailItem.jsx";
import { useToast } from "../../components/ui/useToast.js";
import { useNow } from "../../hooks/useClock.js";
import { useCommand } from "../../hooks/useCommand.js";
import { useCreditBalance } from "../../hooks/useCredits.js";
import { useServices } from "../../hooks/useServices.js";
import { useSession } from "../../hooks/useSession.js";
import { useDrawingLabel } from "./useDrawingLabel.js";

function OpenExtendDialog({ drawing, extension, onDismiss }) {
  const { timeZone } = useSession();
  const { haptics } = useServices();
  const { credits } = useCreditBalance();
  const { fullName } = useDrawingLabel(drawing);
  const now = useNow();
  const showToast = useToast();

  async function handleExtend() {
    const { result } = await extension.run({ drawing_id: drawing.id });
    if (!result) return;
    haptics.signalSuccess();
    showToast(`Extended to ${formatDateTime(result.expires_at, timeZone)}`);
    onDismiss();
  }

  // The balance can reach 0 through this very request, before or without its response.
  const isSettled = !extension.isRunning && !extension.error;
  if ((credits === 0 && isSettled) || extension.error?.code === "no_credits") {
    return (
      <ConfirmDialog
        visible
        title={getErrorMessage({ code: "no_credits" })}
        message="Ask whoever runs Threadmark for your company to add credits. The plan and its records stay readable."
        cancelLabel="Close"
        onDismiss={onDismiss}
      />
    );
  }

  return (
    <ConfirmDialog
      visible
      title={`Extend by ${EXTENSION_DAYS} days?`}
      message={`This spends 1 credit on ${fullName}.`}
      confirmLabel="Extend"
      busy={extension.isRunning}
      error={extension.error}
      onConfirm={handleExtend}
      onDismiss={onDismiss}
    >
      {isSettled && (
        <DetailItem
          label="New expiry"
          value={formatDateTime(calculateExtendedExpiry(drawing, now), timeZone)}
        />
      )}
      {credits !== undefined && (
        <DetailItem label="Company balance" value={formatCount(credits, "credit")} />
      )}
    </ConfirmDialog>
  );
}

export default function ExtendDrawingDialog({ drawing, visible, onDismiss }) {
  // Kept while the dialog is closed, so that reopening it after a lost response spends no more.
  const extension = useCommand("extendDrawing");

  function handleDismiss() {
    extension.clearError();
    onDismiss();
  }

  if (!visible) return null;
  return <OpenExtendDialog drawing={drawing} extension={extension} onDismiss={handleDismiss} />;
}

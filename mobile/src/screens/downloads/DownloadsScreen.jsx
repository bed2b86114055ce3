import { compareText, formatByteCount, getErrorMessage } from "@threadmark/domain";
import { useState } from "react";
import ConfirmDialog from "../../components/dialogs/ConfirmDialog.jsx";
import ListBody from "../../components/ui/ListBody.jsx";
import { useToast } from "../../components/ui/useToast.js";
import { useStorageUse } from "../../hooks/useStorageUse.js";
import { ROUTES } from "../../navigation/routeNames.js";
import AppScreen from "../shared/AppScreen.jsx";
import StorageCard from "./StorageCard.jsx";
import StoredDownloadCard from "./StoredDownloadCard.jsx";

export default function DownloadsScreen({ navigation }) {
  const { downloads, totals, error, retryMeasurement, estimation, clearing } = useStorageUse();
  const showToast = useToast();
  const [clearableByteCount, setClearableByteCount] = useState(0);
  const rows = [...downloads].sort((left, right) => compareText(left.title, right.title));

  async function offerToClear() {
    const outcome = await estimation.run();
    if (outcome.error) showToast(getErrorMessage(outcome.error));
    else if (outcome.result === 0) showToast("Nothing to free up. Remove a download to make room.");
    else setClearableByteCount(outcome.result);
  }

  async function handleClear() {
    if (!(await clearing.run()).error) setClearableByteCount(0);
  }

  return (
    <AppScreen title="Downloads and storage">
      <ListBody
        header={
          <StorageCard
            totals={totals}
            error={error}
            isEstimating={estimation.isRunning}
            onRetry={retryMeasurement}
            onClear={offerToClear}
          />
        }
        sections={[{ title: "Downloaded for offline work", rows }]}
        renderRow={(download) => <StoredDownloadCard download={download} />}
        empty={{
          compact: true,
          icon: "cloud-download-outline",
          title: "No downloads yet",
          message:
            "Download a site or building before you go, and its plans and pins open with no signal.",
          action: { label: "Choose a site", onPress: () => navigation.navigate(ROUTES.Sites) },
        }}
      />
      <ConfirmDialog
        visible={clearableByteCount > 0}
        title={`Free up ${formatByteCount(clearableByteCount)}?`}
        message="Files that you have only looked at will need a connection again. Downloads, kept documents and unsent work stay."
        confirmLabel="Free up"
        busy={clearing.isRunning}
        error={clearing.error}
        onConfirm={handleClear}
        onDismiss={() => setClearableByteCount(0)}
      />
    </AppScreen>
  );
}

import { compareText } from "@threadmark/domain";
import { useState } from "react";
import ConfirmDialog from "../../components/dialogs/ConfirmDialog.jsx";
import ListBody from "../../components/ui/ListBody.jsx";
import { useStorageUse } from "../../hooks/useStorageUse.js";
import { ROUTES } from "../../navigation/routeNames.js";
import AppScreen from "../shared/AppScreen.jsx";
import StorageCard from "./StorageCard.jsx";
import StoredDownloadCard from "./StoredDownloadCard.jsx";

export default function DownloadsScreen({ navigation }) {
  const { downloads, totals, error, clearing } = useStorageUse();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const rows = [...downloads].sort((left, right) => compareText(left.title, right.title));

  async function handleClear() {
    if (!(await clearing.run()).error) setIsConfirmingClear(false);
  }

  return (
    <AppScreen title="Downloads and storage">
      <ListBody
        header={
          <StorageCard totals={totals} error={error} onClear={() => setIsConfirmingClear(true)} />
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
        visible={isConfirmingClear}
        title="Free up space?"
        message="Plans, photos and documents that you have only looked at will need a connection to open again. Downloads, kept documents, drafts and work waiting to send all stay."
        confirmLabel="Free up space"
        busy={clearing.isRunning}
        error={clearing.error}
        onConfirm={handleClear}
        onDismiss={() => setIsConfirmingClear(false)}
      />
    </AppScreen>
  );
}

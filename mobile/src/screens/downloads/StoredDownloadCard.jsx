import { useState } from "react";
import { Divider } from "react-native-paper";
import ConfirmDialog from "../../components/dialogs/ConfirmDialog.jsx";
import Card from "../../components/ui/Card.jsx";
import IconButton from "../../components/ui/IconButton.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import { useDownload } from "../../hooks/useDownload.js";
import DownloadStatusRow from "./DownloadStatusRow.jsx";

export default function StoredDownloadCard({ download }) {
  const state = useDownload(download);
  const { removal } = state;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card padded={false}>
      <ListRow
        plain
        title={download.title}
        action={
          <IconButton
            icon="trash-can-outline"
            label={`Remove ${download.title}`}
            tone="secondary"
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <Divider />
      <DownloadStatusRow plain state={state} />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title="Remove this download?"
        message={`${download.title} will need a connection again. Unsent work stays, with its drawings.`}
        confirmLabel="Remove"
        busy={removal.isRunning}
        error={removal.error}
        onConfirm={removal.run}
        onDismiss={() => setIsConfirming(false)}
      />
    </Card>
  );
}

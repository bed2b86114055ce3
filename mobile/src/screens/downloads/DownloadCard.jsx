import { getErrorMessage } from "@threadmark/domain";
import { useState } from "react";
import ConfirmDialog from "../../components/dialogs/ConfirmDialog.jsx";
import AppText from "../../components/ui/AppText.jsx";
import IconButton from "../../components/ui/IconButton.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import ProgressBar from "../../components/ui/ProgressBar.jsx";
import { useToday } from "../../hooks/useClock.js";
import { useDownload } from "../../hooks/useDownload.js";
import { useSession } from "../../hooks/useSession.js";
import { describeDownload } from "./describeDownload.js";

const UPDATE_BUTTON = { icon: "refresh", label: "Update download" };
const BUTTONS = {
  absent: { icon: "download", label: "Download" },
  running: { icon: "close", label: "Cancel download" },
  paused: { icon: "download", label: "Resume download" },
};

/** With `isManaged`, the card names its site or building and offers removal. */
export default function DownloadCard({ site_id, building_id, isManaged = false }) {
  const state = useDownload({ site_id, building_id });
  const { status, download, drawings, progress, error, removal } = state;
  const { timeZone } = useSession();
  const today = useToday();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  if (status === "absent" && drawings.length === 0) return null;

  const description = describeDownload(state, { today, timeZone });
  const buttons = (
    <>
      <IconButton
        {...(BUTTONS[status] ?? UPDATE_BUTTON)}
        tone="primary"
        onPress={status === "running" ? state.stop : state.start}
      />
      {isManaged && (
        <IconButton
          icon="trash-can-outline"
          label={`Remove ${download?.title}`}
          tone="secondary"
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
    </>
  );

  return (
    <>
      <ListRow
        {...description}
        {...(isManaged && { title: download?.title, overline: description.title })}
        action={buttons}
        onPress={status === "absent" ? state.start : undefined}
      >
        {progress && <ProgressBar progress={progress.percent / 100} label="Download progress" />}
        {error && (
          <AppText role="alert" variant="caption" tone="danger">
            {getErrorMessage(error)}
          </AppText>
        )}
      </ListRow>
      <ConfirmDialog
        visible={isConfirmingRemoval}
        destructive
        title={`Remove ${download?.title} from this phone?`}
        message="Its plans and pins will need a connection again. Drafts and work waiting to send are kept, with the drawings they are on."
        confirmLabel="Remove"
        busy={removal.isRunning}
        error={removal.error}
        onConfirm={removal.run}
        onDismiss={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}

import { getErrorMessage } from "@threadmark/domain";
import AppText from "../../components/ui/AppText.jsx";
import IconButton from "../../components/ui/IconButton.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import ProgressBar from "../../components/ui/ProgressBar.jsx";
import { useToday } from "../../hooks/useClock.js";
import { useSession } from "../../hooks/useSession.js";
import { describeDownload } from "./describeDownload.js";

const UPDATE_BUTTON = { icon: "refresh", label: "Update download" };
const BUTTONS = {
  absent: { icon: "download", label: "Download" },
  running: { icon: "close", label: "Cancel download" },
  paused: { icon: "download", label: "Resume download" },
};

/** `state` is a result of `useDownload`. */
export default function DownloadStatusRow({ state, plain }) {
  const { status, progress, error, start, stop } = state;
  const { timeZone } = useSession();
  const today = useToday();
  return (
    <ListRow
      {...describeDownload(state, { today, timeZone })}
      plain={plain}
      action={
        <IconButton
          {...(BUTTONS[status] ?? UPDATE_BUTTON)}
          tone="primary"
          onPress={status === "running" ? stop : start}
        />
      }
      onPress={status === "absent" ? start : undefined}
    >
      {progress && <ProgressBar progress={progress.percent / 100} label="Download progress" />}
      {error && (
        <AppText role="alert" variant="caption" tone="danger">
          {getErrorMessage(error)}
        </AppText>
      )}
    </ListRow>
  );
}

import { formatTag, getErrorMessage } from "@threadmark/domain";
import BottomSheet from "../../components/dialogs/BottomSheet.jsx";
import Banner from "../../components/ui/Banner.jsx";
import Button from "../../components/ui/Button.jsx";
import ButtonRow from "../../components/ui/ButtonRow.jsx";
import { useAction } from "../../hooks/useAction.js";

const MAX_SUBTITLE_LENGTH = 60;

export const RESTRICTED_NOTICE = {
  icon: "lock-outline",
  title: "No access to this pin",
  message: getErrorMessage({ code: "tag_restricted" }),
};

/** Why a scanned `tag` opened nothing. `action` is `{ label, run }`; the sheet closes once it has run. */
export default function ScanNoticeSheet({
  tag,
  icon,
  tone = "warning",
  title,
  message,
  action,
  onDismiss,
}) {
  const confirmation = useAction(async () => {
    await action.run();
    onDismiss();
  });

  const footer = (
    <ButtonRow>
      <Button label="Scan again" variant={action ? "outline" : "primary"} onPress={onDismiss} />
      {action && (
        <Button
          label={action.label}
          loading={confirmation.isRunning}
          onPress={() => confirmation.run()}
        />
      )}
    </ButtonRow>
  );

  return (
    <BottomSheet
      visible
      title={title}
      subtitle={tag && formatTag(tag).slice(0, MAX_SUBTITLE_LENGTH)}
      footer={footer}
      onDismiss={onDismiss}
    >
      <Banner rounded tone={tone} icon={icon} message={message} />
      {confirmation.error && (
        <Banner
          rounded
          tone="danger"
          icon="alert-circle-outline"
          message={getErrorMessage(confirmation.error)}
        />
      )}
    </BottomSheet>
  );
}

import { getErrorMessage } from "@threadmark/domain";
import ActionFooter from "../../components/ui/ActionFooter.jsx";
import AppText from "../../components/ui/AppText.jsx";
import Banner from "../../components/ui/Banner.jsx";
import Button from "../../components/ui/Button.jsx";

/** A form's one button, under the error of the `action` that it runs, or else `note`. */
export default function CommandFooter({ action, note, ...buttonProps }) {
  const errorBanner = action.error && (
    <Banner
      rounded
      tone="danger"
      icon="alert-circle-outline"
      message={getErrorMessage(action.error)}
    />
  );
  const noteText = note && (
    <AppText variant="caption" tone="warning">
      {note}
    </AppText>
  );
  return (
    <ActionFooter summary={errorBanner || noteText}>
      <Button loading={action.isRunning} {...buttonProps} />
    </ActionFooter>
  );
}

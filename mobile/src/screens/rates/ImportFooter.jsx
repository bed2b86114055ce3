import { formatCount, getErrorMessage, isNetworkError } from "@threadmark/domain";
import ActionFooter from "../../components/ui/ActionFooter.jsx";
import Banner from "../../components/ui/Banner.jsx";
import Button from "../../components/ui/Button.jsx";

const UNANSWERED_MESSAGE =
  "No answer came back. The file was imported whole or not at all, so it is safe to try again.";

export default function ImportFooter({ rateImport, changeCount, onConfirm }) {
  const { error, isRunning } = rateImport.confirmation;
  const importLabel = isRunning ? "Importing" : `Import ${formatCount(changeCount, "change")}`;
  const errorBanner = error && (
    <Banner
      rounded
      tone="danger"
      icon="alert-circle-outline"
      message={isNetworkError(error) ? UNANSWERED_MESSAGE : getErrorMessage(error)}
    />
  );

  return (
    <ActionFooter summary={errorBanner}>
      {error?.code === "rate_schedule_changed" ? (
        <Button icon="refresh" label="Check again" onPress={rateImport.readAgain} />
      ) : (
        <Button
          label={changeCount ? importLabel : "Nothing to import"}
          disabled={changeCount === 0}
          loading={isRunning}
          onPress={onConfirm}
        />
      )}
    </ActionFooter>
  );
}

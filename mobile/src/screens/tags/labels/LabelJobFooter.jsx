import { formatCount, getErrorMessage } from "@threadmark/domain";
import FormButtons from "../../../components/form/FormButtons.jsx";
import ActionFooter from "../../../components/ui/ActionFooter.jsx";
import AppText from "../../../components/ui/AppText.jsx";
import Banner from "../../../components/ui/Banner.jsx";
import ProgressBar from "../../../components/ui/ProgressBar.jsx";

/** `job` is a result of `useLabelJob`. */
export default function LabelJobFooter({ job, isReady }) {
  const { labelCount, pageCount, progress, output } = job;
  const summary = (
    <>
      {output.error && (
        <Banner
          rounded
          tone="danger"
          icon="alert-circle-outline"
          message={getErrorMessage(output.error)}
        />
      )}
      {isReady && (
        <AppText variant="label" tone="secondary" aria-live="polite">
          {formatCount(labelCount, "label")} on {formatCount(pageCount, "sheet")}
        </AppText>
      )}
      {output.isRunning && <ProgressBar progress={progress} label="Preparing labels" />}
    </>
  );
  const buttons = [
    {
      label: "Share PDF",
      variant: "outline",
      disabled: !isReady || output.isRunning,
      onPress: () => output.run("share"),
    },
    {
      label: "Print",
      icon: "printer-outline",
      disabled: !isReady,
      loading: output.isRunning,
      onPress: () => output.run("print"),
    },
  ];

  return (
    <ActionFooter summary={summary}>
      <FormButtons buttons={buttons} />
    </ActionFooter>
  );
}

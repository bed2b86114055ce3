import { calculateDraftProgress, getErrorMessage } from "@threadmark/domain";
import { useWatch } from "react-hook-form";
import Banner from "../../components/ui/Banner.jsx";
import ProgressBar from "../../components/ui/ProgressBar.jsx";

export default function FormBanners({ control, template, restrictionCode, error }) {
  const progress = useWatch({
    control,
    compute: (draft) => calculateDraftProgress(template, draft),
  });
  return (
    <>
      <ProgressBar thin label="Required answers" progress={progress} />
      {/* AppScreen announces a lapsed subscription. */}
      {restrictionCode && restrictionCode !== "subscription_lapsed" && (
        <Banner
          icon="lock-outline"
          title="You can't submit this now."
          message={getErrorMessage({ code: restrictionCode })}
        />
      )}
      {error && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title="Not saved."
          message={getErrorMessage(error)}
        />
      )}
    </>
  );
}

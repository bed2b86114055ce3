import { formatCount, hasSameAspectRatio } from "@threadmark/domain";
import Banner from "../../components/ui/Banner.jsx";

/** What replacing the plan of `drawing` with `plan` does to its pins. */
export default function RevisionNotice({ drawing, plan, pinCount }) {
  if (pinCount === 0) return null;
  if (!hasSameAspectRatio(drawing, plan)) {
    return (
      <Banner
        rounded
        icon="alert-outline"
        title="This plan is a different shape."
        message="Pins may no longer sit on their assets. Check them above, and move any that are out after saving."
      />
    );
  }
  return (
    <Banner
      rounded
      tone="primary"
      icon="map-marker-outline"
      title={`${formatCount(pinCount, "pin")} kept.`}
      message="Check above that they still sit on their assets."
    />
  );
}

import { formatCount } from "@threadmark/domain";
import Banner from "../../components/ui/Banner.jsx";
import { useNetworkStatus } from "../../hooks/useNetworkStatus.js";
import { useUnsentCounts } from "../../hooks/useUnsentCounts.js";
import ConnectionBanners from "../shared/ConnectionBanners.jsx";

function describeUnsentWork({ failedCount, waitingCount, draftCount }) {
  return [
    failedCount > 0 && `${formatCount(failedCount, "item")} failed to sync`,
    waitingCount > 0 && `${formatCount(waitingCount, "item")} waiting to sync`,
    draftCount > 0 && `${formatCount(draftCount, "draft")} to finish`,
  ]
    .filter(Boolean)
    .join(", ");
}

export default function SyncBanner({ onView }) {
  const { isOnline } = useNetworkStatus();
  const counts = useUnsentCounts();
  if (counts.totalCount === 0)
    return <ConnectionBanners rounded offlineMessage="Nothing is waiting to sync." />;

  const message = describeUnsentWork(counts);
  const action = { label: "View", onPress: onView };
  const appearance =
    counts.failedCount > 0
      ? { tone: "danger", icon: "cloud-alert-outline" }
      : { tone: "primary", icon: "cloud-upload-outline" };
  return (
    <>
      <ConnectionBanners rounded offlineMessage={message} offlineAction={action} />
      {isOnline && <Banner rounded {...appearance} message={message} action={action} />}
    </>
  );
}

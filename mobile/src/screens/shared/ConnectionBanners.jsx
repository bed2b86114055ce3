import Banner from "../../components/ui/Banner.jsx";
import { useNetworkStatus } from "../../hooks/useNetworkStatus.js";
import { useSession } from "../../hooks/useSession.js";

export default function ConnectionBanners({
  offlineMessage = "Your work is saved on this phone.",
  offlineAction,
}) {
  const { isOnline } = useNetworkStatus();
  const { isReadOnly } = useSession();
  return (
    <>
      {!isOnline && (
        <Banner
          icon="cloud-off-outline"
          title="Offline."
          message={offlineMessage}
          action={offlineAction}
        />
      )}
      {isReadOnly && (
        <Banner
          icon="lock-outline"
          title="Read-only."
          message="Your company's subscription has lapsed."
        />
      )}
    </>
  );
}

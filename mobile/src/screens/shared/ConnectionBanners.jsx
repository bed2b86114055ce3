import Banner from "../../components/ui/Banner.jsx";
import { useNetworkStatus } from "../../hooks/useNetworkStatus.js";
import { useSession } from "../../hooks/useSession.js";

export default function ConnectionBanners({
  offlineMessage = "Your work is saved on this phone.",
  offlineAction,
  rounded,
}) {
  const { isOnline } = useNetworkStatus();
  const { isReadOnly } = useSession();
  return (
    <>
      {!isOnline && (
        <Banner
          rounded={rounded}
          icon="cloud-off-outline"
          title="Offline."
          message={offlineMessage}
          action={offlineAction}
        />
      )}
      {isReadOnly && (
        <Banner
          rounded={rounded}
          icon="lock-outline"
          title="Read-only."
          message="Your company's subscription has lapsed."
        />
      )}
    </>
  );
}

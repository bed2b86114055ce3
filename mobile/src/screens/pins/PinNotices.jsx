import { getErrorMessage } from "@threadmark/domain";
import Banner from "../../components/ui/Banner.jsx";
import { useFailedQueueItems } from "../../hooks/useFailedQueueItems.js";

/** What is unusual about the pin itself. `onRestore` is null for someone who may not. */
export default function PinNotices({ pin, onRestore, onOpenSyncQueue }) {
  const { items: failedItems } = useFailedQueueItems((item) => item.document_id === pin.id);
  return (
    <>
      {pin.archived && (
        <Banner
          rounded
          icon="archive-outline"
          title="This pin is archived."
          message="It is off the plan and out of the totals."
          action={onRestore && { label: "Restore", onPress: onRestore }}
        />
      )}
      {failedItems.length > 0 && (
        <Banner
          rounded
          tone="danger"
          icon="cloud-alert-outline"
          title={`${failedItems[0].title} was not sent.`}
          message={getErrorMessage(failedItems[0].error)}
          action={{ label: "View", onPress: onOpenSyncQueue }}
        />
      )}
      {pin.sync_state === "waiting" && failedItems.length === 0 && (
        <Banner
          rounded
          tone="primary"
          icon="cloud-upload-outline"
          message="This pin's changes are waiting to sync."
        />
      )}
    </>
  );
}

import { formatCount, getErrorMessage } from "@threadmark/domain";
import Banner from "../../components/ui/Banner.jsx";
import { useFailedQueueItems } from "../../hooks/useFailedQueueItems.js";

/** Shown only on the phone that holds the files, since no other can retry them. */
export default function UploadRetryBanner({ media }) {
  const { items, retryItem } = useFailedQueueItems((item) =>
    media.some(({ id }) => id === item.document_id),
  );
  if (items.length === 0) return null;

  return (
    <Banner
      rounded
      tone="danger"
      icon="cloud-alert-outline"
      title={`${formatCount(items.length, "upload")} failed.`}
      message={getErrorMessage(items[0].error)}
      action={{ label: "Retry", onPress: () => items.forEach((item) => retryItem(item.id)) }}
    />
  );
}

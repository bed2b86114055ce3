import { getErrorMessage, isNetworkError } from "@threadmark/domain";
import EmptyState from "../../components/ui/EmptyState.jsx";
import SkeletonList from "../../components/ui/SkeletonList.jsx";

const RETRYABLE_CODES = ["connection_required", "server_error"];

/** What stands between the admin and a preview, if anything does. */
export default function ImportStatus({ rateImport: { file, reading, picking, readAgain } }) {
  const pickAction = { icon: "file-search-outline", onPress: () => picking.run() };
  if (!file) {
    return (
      <EmptyState
        icon="file-table-outline"
        title="Upload your schedule"
        message="A CSV or XLSX file with a code, a description and a price for each rate, up to 10 MB and 20,000 rates. You will see what changes before anything does."
        action={{ ...pickAction, label: "Choose file" }}
      />
    );
  }
  if (reading.isRunning) return <SkeletonList />;
  if (reading.error) {
    const isRetryable =
      isNetworkError(reading.error) || RETRYABLE_CODES.includes(reading.error.code);
    return (
      <EmptyState
        compact
        tone="danger"
        icon="file-alert-outline"
        title="Nothing was imported"
        message={getErrorMessage(reading.error)}
        action={
          isRetryable
            ? { icon: "refresh", label: "Retry", onPress: readAgain }
            : { ...pickAction, label: "Choose another file" }
        }
      />
    );
  }
  return null;
}

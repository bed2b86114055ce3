import { getErrorMessage, isNetworkError } from "@threadmark/domain";
import EmptyState from "../../components/ui/EmptyState.jsx";
import SectionHeading from "../../components/ui/SectionHeading.jsx";
import SkeletonList from "../../components/ui/SkeletonList.jsx";

const RETRYABLE_CODES = ["connection_required", "server_error"];

/** What stands between the admin and a preview, if anything does. */
export default function ImportStatus({ rateImport: { reading, picking, readAgain } }) {
  if (reading.isRunning) {
    return (
      <>
        <SectionHeading title="Checking the file. Nothing is imported yet." />
        <SkeletonList />
      </>
    );
  }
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
            : {
                icon: "file-search-outline",
                label: "Choose another file",
                onPress: () => picking.run(),
              }
        }
      />
    );
  }
  return null;
}

import { describeValidationError } from "@threadmark/domain";
import Banner from "../../components/ui/Banner.jsx";

/** What a reader must know before relying on this history. */
export default function HistoryNotices({
  history,
  template,
  histories,
  onOpenHistory,
  onOpenSyncQueue,
}) {
  const successor = histories.find(
    (row) => row.supersedes_id === history.id && !row.validation_error,
  );
  const notices = [
    history.sync_state === "failed" && {
      tone: "danger",
      icon: "cloud-alert-outline",
      title: "Not sent.",
      message: "It is kept on this phone.",
      action: { label: "See why", onPress: onOpenSyncQueue },
    },
    history.sync_state === "waiting" && {
      icon: "cloud-upload-outline",
      title: "Waiting to sync.",
      message: "It is saved on this phone.",
    },
    history.validation_error && {
      tone: "danger",
      icon: "alert-circle-outline",
      title: "Needs attention.",
      message: describeValidationError(history.validation_error, template),
    },
    successor && {
      icon: "pencil-outline",
      title: "Corrected.",
      message: "This no longer counts towards status or totals.",
      action: { label: "View correction", onPress: () => onOpenHistory(successor.id) },
    },
    history.supersedes_id && {
      tone: "primary",
      icon: "pencil-outline",
      title: "Correction.",
      message: history.correction_reason,
      action: { label: "View original", onPress: () => onOpenHistory(history.supersedes_id) },
    },
  ];
  return notices.filter(Boolean).map((notice) => <Banner key={notice.title} rounded {...notice} />);
}

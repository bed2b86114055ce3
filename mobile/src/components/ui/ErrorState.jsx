import { getErrorMessage } from "@threadmark/domain";
import EmptyState from "./EmptyState.jsx";

export default function ErrorState({
  error,
  title = "Couldn't load this",
  message = getErrorMessage(error),
  onRetry,
  compact,
}) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={message}
      compact={compact}
      action={onRetry && { label: "Retry", icon: "refresh", onPress: () => onRetry() }}
    />
  );
}

import EmptyState from "./EmptyState.jsx";
import ErrorState from "./ErrorState.jsx";
import SkeletonList from "./SkeletonList.jsx";

/** Shows `children` once `list` is ready and not `isEmpty`, and otherwise the state that it is in. */
export default function ListStateView({ list, isEmpty = false, empty, skeleton, children }) {
  if (list.status === "loading") return skeleton ?? <SkeletonList />;
  if (list.status === "error")
    return <ErrorState error={list.error} onRetry={list.refresh} compact={empty?.compact} />;
  if (list.status === "unavailable") {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        compact={empty?.compact}
        title="Not on this phone yet"
        message="Connect to load it. After that it opens with no signal."
        action={
          list.refresh && {
            label: "Retry",
            icon: "refresh",
            variant: "outline",
            onPress: () => list.refresh(),
          }
        }
      />
    );
  }
  if (isEmpty) return <EmptyState title="No longer available" {...empty} />;
  return children;
}

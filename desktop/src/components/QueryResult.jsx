import { useQueryClient } from "@tanstack/react-query";
import { getErrorMessage } from "@threadmark/domain";
import { Button } from "primereact/button";
import EmptyState from "./EmptyState.jsx";

/** Shows `skeleton` while `query` loads, its error with Retry, or `children(data)`. */
export default function QueryResult({ query, skeleton, children }) {
  const queryClient = useQueryClient();
  // A lost connection also fails the page's other queries, such as those of its filters.
  const retryFailedQueries = () =>
    queryClient.refetchQueries({
      type: "active",
      predicate: ({ state }) => state.status === "error",
    });

  if (query.isSuccess) return children(query.data);
  if (query.isError && !query.isFetching) {
    return (
      <EmptyState
        icon="exclamation-circle"
        tone="danger"
        title="This did not load"
        message={getErrorMessage(query.error)}
      >
        <Button label="Retry" icon="pi pi-refresh" onClick={retryFailedQueries} />
      </EmptyState>
    );
  }
  return (
    <div className="stack" role="status" aria-label="Loading">
      {skeleton}
    </div>
  );
}

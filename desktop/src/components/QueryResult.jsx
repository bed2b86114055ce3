import { getErrorMessage } from "@threadmark/domain";
import { Button } from "primereact/button";
import EmptyState from "./EmptyState.jsx";

/** Shows `skeleton` while `query` loads, its error with Retry, or `children(data)`. */
export default function QueryResult({ query, skeleton, children }) {
  if (query.isSuccess) return children(query.data);
  if (query.isError && !query.isFetching) {
    return (
      <EmptyState
        icon="exclamation-circle"
        tone="danger"
        title="This did not load"
        message={getErrorMessage(query.error)}
      >
        <Button label="Retry" icon="pi pi-refresh" onClick={() => query.refetch()} />
      </EmptyState>
    );
  }
  return (
    <div className="stack" role="status" aria-label="Loading">
      {skeleton}
    </div>
  );
}

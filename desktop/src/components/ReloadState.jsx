import { Button } from "primereact/button";
import EmptyState from "./EmptyState.jsx";

/** An `EmptyState` whose remedy is to load the site again. */
export default function ReloadState(emptyStateProps) {
  return (
    <EmptyState {...emptyStateProps}>
      <Button label="Reload" icon="pi pi-refresh" onClick={() => window.location.reload()} />
    </EmptyState>
  );
}

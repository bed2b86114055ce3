import { useIsFetching, useQueryClient } from "@tanstack/react-query";
import { Button } from "primereact/button";

/** `children` are the page's actions, the primary one last. */
export default function PageHeader({ title, subtitle, children }) {
  const queryClient = useQueryClient();
  const isFetching = useIsFetching() > 0;
  return (
    <header className="page-header">
      <title>{`${title} · Threadmark`}</title>
      <div>
        <h1>{title}</h1>
        <p className="caption" aria-live="polite">
          {subtitle}
        </p>
      </div>
      <div className="actions">
        <Button
          text
          icon={`pi pi-refresh ${isFetching ? "pi-spin" : ""}`}
          aria-label="Refresh"
          title="Refresh"
          onClick={() => queryClient.invalidateQueries()}
        />
        {children}
      </div>
    </header>
  );
}

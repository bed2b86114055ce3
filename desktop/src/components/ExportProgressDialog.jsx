import { formatCount, getErrorMessage } from "@threadmark/domain";
import { Button } from "primereact/button";
import { Dialog } from "primereact/dialog";
import { ProgressBar } from "primereact/progressbar";
import Notice from "./Notice.jsx";

export default function ExportProgressDialog({
  title,
  progress,
  error,
  missingCount,
  onRetry,
  onClose,
}) {
  return (
    <Dialog visible header={title} draggable={false} onHide={onClose}>
      <div className="stack">
        {progress && (
          <>
            <p role="status">{progress.text}…</p>
            <ProgressBar
              aria-label="Export progress"
              mode={progress.fraction === null ? "indeterminate" : "determinate"}
              value={Math.round(100 * progress.fraction)}
              showValue={false}
            />
          </>
        )}
        {error && <Notice tone="danger">{getErrorMessage(error)}</Notice>}
        {missingCount > 0 && (
          <Notice tone="warning">
            Your export is saved. It is missing {formatCount(missingCount, "file")} that storage
            does not hold, and says where. Photos arrive once the phone that took them has synced.
          </Notice>
        )}
        <div className="actions">
          <Button outlined autoFocus label={progress ? "Cancel" : "Close"} onClick={onClose} />
          {onRetry && <Button label="Try again" onClick={onRetry} />}
        </div>
      </div>
    </Dialog>
  );
}

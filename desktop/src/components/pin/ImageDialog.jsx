import { Dialog } from "primereact/dialog";

/** Shows `children` as large as the window allows at `aspectRatio`. */
export default function ImageDialog({ title, caption, aspectRatio, onClose, children }) {
  return (
    <Dialog
      visible
      dismissableMask
      draggable={false}
      className="wide-dialog"
      header={title}
      onHide={onClose}
    >
      <div className="enlarged-image" style={{ "--aspect": aspectRatio }}>
        {children}
      </div>
      {caption && <p className="secondary enlarged-caption">{caption}</p>}
    </Dialog>
  );
}

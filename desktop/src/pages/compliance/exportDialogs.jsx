import { formatCount, getScopeName, isAdmin } from "@threadmark/domain";
import { Button } from "primereact/button";
import { Dialog } from "primereact/dialog";
import { useState } from "react";
import CheckboxField from "../../components/CheckboxField.jsx";
import SelectFilter from "../../components/SelectFilter.jsx";
import { useSession } from "../../hooks/useSession.js";

/** Calls `onExport` with each ticked box's name as a true option. */
function OptionsDialog({ title, message, submitLabel, onExport, onClose, children }) {
  const { membership } = useSession();

  function handleSubmit(event) {
    event.preventDefault();
    const formData = new FormData(event.currentTarget);
    onExport({
      isLatestOnly: formData.has("isLatestOnly"),
      withPrices: formData.has("withPrices"),
    });
  }

  return (
    <Dialog visible header={title} draggable={false} onHide={onClose}>
      <form className="stack" onSubmit={handleSubmit}>
        <p className="secondary">{message}</p>
        {children}
        {isAdmin(membership) && (
          <CheckboxField
            name="withPrices"
            label="Include prices"
            caption="Anyone who is given the file will see your rates."
          />
        )}
        <div className="actions">
          <Button type="button" outlined label="Cancel" onClick={onClose} />
          <Button autoFocus label={submitLabel} icon="pi pi-download" />
        </div>
      </form>
    </Dialog>
  );
}

export function PdfOptionsDialog({ rowCount, onExport, onClose }) {
  return (
    <OptionsDialog
      title="Export PDF"
      message={`A summary, the plans and a full record of ${formatCount(rowCount, "pin")}. A large report comes as volumes in a ZIP file.`}
      submitLabel="Download PDF"
      onExport={onExport}
      onClose={onClose}
    >
      <CheckboxField
        name="isLatestOnly"
        label="Latest history only"
        caption="A shorter report, without each pin's earlier inspections."
      />
    </OptionsDialog>
  );
}

export function HandoverDialog({ catalog, initialBuildingId, onExport, onClose }) {
  const { buildings } = catalog;
  const [buildingId, setBuildingId] = useState(initialBuildingId);
  const building = buildings.find(({ id }) => id === buildingId) ?? buildings[0];
  const options = buildings.map(({ id, site_id }) => ({
    value: id,
    label: getScopeName(catalog, { site_id, building_id: id }),
  }));
  return (
    <OptionsDialog
      title="Handover archive"
      message="A building's whole record in a ZIP file, whatever the filters: the PDF and spreadsheet, plans, original photos and videos, documents, and a manifest with each file's hash."
      submitLabel="Download archive"
      onExport={(exportOptions) => onExport(building, exportOptions)}
      onClose={onClose}
    >
      <SelectFilter
        label="Building to hand over"
        allLabel={null}
        value={building.id}
        options={options}
        onChange={setBuildingId}
      />
    </OptionsDialog>
  );
}

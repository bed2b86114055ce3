import { Button } from "primereact/button";
import { useState } from "react";
import { readPinReport } from "../../data/readPinReport.js";
import { useExport } from "../../hooks/useExport.js";
import ExportProgressDialog from "../ExportProgressDialog.jsx";
import VerifyRecordDialog from "../VerifyRecordDialog.jsx";

export default function PinActions({ row, catalog, asAt }) {
  const [isVerifying, setIsVerifying] = useState(false);
  const { startExport, exportState } = useExport();

  function exportRecord() {
    startExport(`Exporting ${row.asset_ref}`, async (context) => {
      const report = await readPinReport(context, { pinId: row.id, asAt });
      const name = `Pin record ${report.reportDate} ${report.scopeName}`;
      return { kind: "pdf", name, data: report };
    });
  }

  return (
    <footer className="pin-actions">
      <Button
        outlined
        size="small"
        icon="pi pi-shield"
        label="Verify record"
        onClick={() => setIsVerifying(true)}
      />
      <Button outlined size="small" icon="pi pi-download" label="Pin PDF" onClick={exportRecord} />
      {isVerifying && (
        <VerifyRecordDialog
          pinId={row.id}
          catalog={catalog}
          onClose={() => setIsVerifying(false)}
        />
      )}
      {exportState && <ExportProgressDialog {...exportState} />}
    </footer>
  );
}

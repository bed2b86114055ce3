import { parseReportFilters } from "@threadmark/domain";
import { pick } from "es-toolkit";
import { Button } from "primereact/button";
import { useState } from "react";
import ExportProgressDialog from "../../components/ExportProgressDialog.jsx";
import VerifyRecordDialog from "../../components/VerifyRecordDialog.jsx";
import { useExport } from "../../hooks/useExport.js";
import { prepareReportJob } from "./prepareReportJob.js";

export default function PinActions({ row, catalog, asAt }) {
  const [isVerifying, setIsVerifying] = useState(false);
  const { startExport, exportState } = useExport();

  function exportRecord() {
    const scope = pick(row, ["site_id", "building_id", "floor_id"]);
    const filters = parseReportFilters({ ...scope, as_at: asAt });
    startExport(`Exporting ${row.asset_ref}`, (context) =>
      prepareReportJob(context, filters, { format: "pdf", pin: row }),
    );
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

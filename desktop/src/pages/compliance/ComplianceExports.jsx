import { Button } from "primereact/button";
import { useState } from "react";
import ExportProgressDialog from "../../components/ExportProgressDialog.jsx";
import { readComplianceReport } from "../../data/readComplianceReport.js";
import { readHandover } from "../../data/readHandover.js";
import { useExport } from "../../hooks/useExport.js";
import { useCatalog } from "../../hooks/useReportQuery.js";
import { HandoverDialog, PdfOptionsDialog } from "./exportDialogs.jsx";

export default function ComplianceExports({ filters, rowCount, selectedRow }) {
  const catalog = useCatalog(filters.site_id && [filters.site_id]);
  const { startExport, exportState } = useExport();
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);
  const disabled = rowCount === 0;

  function exportReport(format, options) {
    closeDialog();
    startExport(`Exporting ${format.toUpperCase()}`, async (context) => {
      const report = await readComplianceReport(context, filters, { format, ...options });
      const name = `Compliance report ${report.reportDate} ${report.scopeName}`;
      return { kind: format, name, data: report };
    });
  }

  function exportHandover(building, options) {
    closeDialog();
    startExport(`Archiving ${building.name}`, async (context) => ({
      kind: "handover",
      name: `Handover ${context.session.today} ${building.name}`,
      data: await readHandover(context, building, options),
    }));
  }

  return (
    <>
      <Button
        outlined
        label="Handover archive"
        disabled={!catalog?.buildings.length}
        onClick={() => setDialogName("handover")}
      />
      <Button outlined label="CSV" disabled={disabled} onClick={() => exportReport("csv")} />
      <Button outlined label="XLSX" disabled={disabled} onClick={() => exportReport("xlsx")} />
      <Button
        label="Export PDF"
        icon="pi pi-download"
        disabled={disabled}
        onClick={() => setDialogName("pdf")}
      />
      {dialogName === "pdf" && (
        <PdfOptionsDialog
          rowCount={rowCount}
          onExport={(options) => exportReport("pdf", options)}
          onClose={closeDialog}
        />
      )}
      {dialogName === "handover" && (
        <HandoverDialog
          catalog={catalog}
          initialBuildingId={filters.building_id ?? selectedRow?.building_id}
          onExport={exportHandover}
          onClose={closeDialog}
        />
      )}
      {exportState && <ExportProgressDialog {...exportState} />}
    </>
  );
}

import { Button } from "primereact/button";
import { useExport } from "../hooks/useExport.js";
import ExportProgressDialog from "./ExportProgressDialog.jsx";

/** Exports the tables of `buildTables()`: all of them as XLSX, or the first as CSV. */
export default function TableExportButtons({ name, buildTables, disabled }) {
  const { startExport, exportState } = useExport();
  const exportTables = (format) =>
    startExport(`Exporting ${format.toUpperCase()}`, () => ({
      kind: "tables",
      name,
      data: { format, tables: buildTables() },
    }));

  return (
    <>
      <Button outlined label="CSV" disabled={disabled} onClick={() => exportTables("csv")} />
      <Button
        label="Export XLSX"
        icon="pi pi-download"
        disabled={disabled}
        onClick={() => exportTables("xlsx")}
      />
      {exportState && <ExportProgressDialog {...exportState} />}
    </>
  );
}

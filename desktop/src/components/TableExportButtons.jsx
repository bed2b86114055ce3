import { Button } from "primereact/button";
import { useExport } from "../hooks/useExport.js";
import ExportProgressDialog from "./ExportProgressDialog.jsx";

/**
 * Exports the tables of `buildTables({ readList, session })`, which may be asynchronous: all of them
 * as XLSX, or the first as CSV.
 */
export default function TableExportButtons({ name, buildTables, disabled }) {
  const { startExport, exportState } = useExport();
  const exportTables = (format) =>
    startExport(`Exporting ${format.toUpperCase()}`, async (context) => ({
      kind: "tables",
      name,
      data: { format, tables: await buildTables(context) },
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

import { countLabelsPerPage, formatCount, LABEL_SHEETS } from "@threadmark/domain";
import { range } from "es-toolkit";
import SelectField from "../../../components/inputs/SelectField.jsx";

const SHEET_OPTIONS = Object.entries(LABEL_SHEETS).map(([name, sheet]) => ({
  value: name,
  label: `${countLabelsPerPage(sheet)} a sheet, ${sheet.width} × ${sheet.height} mm`,
  description: `Avery ${name} or the same size`,
}));

export default function SheetFields({ job: { options, setOption, sheet } }) {
  const startOptions = range(countLabelsPerPage(sheet)).map((usedCount) => ({
    value: usedCount,
    label: usedCount === 0 ? "The first label" : `Label ${usedCount + 1}`,
    description:
      usedCount === 0 ? "A new sheet" : `${formatCount(usedCount, "label")} already used`,
  }));

  return (
    <>
      <SelectField
        label="A4 label sheet"
        help="Print at actual size (100%), not fit to page."
        options={SHEET_OPTIONS}
        value={options.sheetName}
        onChange={(value) => setOption("sheetName", value)}
      />
      <SelectField
        label="Start at"
        options={startOptions}
        value={options.usedCount}
        onChange={(value) => setOption("usedCount", value)}
      />
    </>
  );
}

import { formatByteCount, getErrorMessage, hasRequiredColumns } from "@threadmark/domain";
import { mapValues } from "es-toolkit";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import SelectField from "../../components/inputs/SelectField.jsx";
import AppText from "../../components/ui/AppText.jsx";
import Banner from "../../components/ui/Banner.jsx";
import Button from "../../components/ui/Button.jsx";
import Card from "../../components/ui/Card.jsx";
import IconButton from "../../components/ui/IconButton.jsx";
import IconTile from "../../components/ui/IconTile.jsx";
import { SPACING } from "../../styles/index.js";

const COLUMN_LABELS = {
  code: "Code column",
  description: "Description column",
  unit: "Unit column",
  unit_price: "Price column",
};
const MAX_SAMPLE_LENGTH = 40;
const NO_UNIT_OPTION = { value: null, label: "None" };

/** A, B … Z, AA: a column's name in a spreadsheet. */
function formatColumnName(index) {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : formatColumnName(Math.floor(index / 26) - 1) + letter;
}

const truncateSample = (sample) =>
  sample.length > MAX_SAMPLE_LENGTH ? `${sample.slice(0, MAX_SAMPLE_LENGTH)}…` : sample;

function buildColumnOption({ index, title, samples }) {
  return {
    value: index,
    label: [`Column ${formatColumnName(index)}`, title].filter(Boolean).join(": "),
    description: samples.map(truncateSample).join(" · "),
  };
}

function ColumnFields({ columns, columnIndexes, disabled, onChange }) {
  const options = columns.map(buildColumnOption);

  // A column serves one field, so choosing it takes it from any other.
  function handleChange(field, index) {
    const otherIndexes = mapValues(columnIndexes, (other) => (other === index ? null : other));
    onChange({ ...otherIndexes, [field]: index });
  }

  return Object.entries(COLUMN_LABELS).map(([field, label]) => (
    <SelectField
      key={field}
      label={label}
      required={field !== "unit"}
      options={field === "unit" ? [...options, NO_UNIT_OPTION] : options}
      value={columnIndexes[field]}
      disabled={disabled}
      onChange={(index) => handleChange(field, index)}
    />
  ));
}

/** The file, and the sheet and columns that are read from it. */
export default function ImportSourceCard({ rateImport }) {
  const { file, preview, columnIndexes, isBusy, picking } = rateImport;
  const [isExpanded, setIsExpanded] = useState(false);
  const showsColumns = preview && (isExpanded || !hasRequiredColumns(columnIndexes));
  const priceColumn = preview?.columns.find(({ index }) => index === columnIndexes.unit_price);

  function handleColumnsChange(indexes) {
    setIsExpanded(true);
    rateImport.chooseColumns(indexes);
  }

  return (
    <Card>
      <View style={styles.file}>
        <IconTile icon="file-table-outline" />
        <View style={styles.titles}>
          <AppText variant="bodyStrong">{file.name}</AppText>
          <AppText variant="caption" tone="secondary">
            {formatByteCount(file.size_bytes)}
            {priceColumn && ` · Prices from ${buildColumnOption(priceColumn).label}`}
          </AppText>
        </View>
        <IconButton
          icon="swap-horizontal"
          tone="primary"
          label="Change file"
          disabled={isBusy}
          style={styles.change}
          onPress={() => picking.run()}
        />
      </View>
      {preview?.sheet_names.length > 1 && (
        <SelectField
          label="Sheet"
          options={preview.sheet_names.map((label, value) => ({ label, value }))}
          value={preview.sheet_index}
          disabled={isBusy}
          onChange={rateImport.chooseSheet}
        />
      )}
      {preview && !hasRequiredColumns(columnIndexes) && (
        <Banner
          rounded
          tone="primary"
          icon="table-column"
          message={getErrorMessage({ code: "rate_columns_required" })}
        />
      )}
      {showsColumns && (
        <ColumnFields
          columns={preview.columns}
          columnIndexes={columnIndexes}
          disabled={isBusy}
          onChange={handleColumnsChange}
        />
      )}
      {preview && hasRequiredColumns(columnIndexes) && (
        <Button
          compact
          variant="outline"
          label={isExpanded ? "Hide columns" : "Choose columns"}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  file: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  titles: { flex: 1 },
  change: { marginHorizontal: -SPACING.sm },
});

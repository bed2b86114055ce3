import { formatCount, getErrorMessage, hasRequiredColumns } from "@threadmark/domain";
import { useState } from "react";
import AppText from "../../components/ui/AppText.jsx";
import Banner from "../../components/ui/Banner.jsx";
import ListBody from "../../components/ui/ListBody.jsx";
import { useToast } from "../../components/ui/useToast.js";
import { useRateImport } from "../../hooks/useRateImport.js";
import AppScreen from "../shared/AppScreen.jsx";
import ImportFooter from "./ImportFooter.jsx";
import ImportPreviewRow from "./ImportPreviewRow.jsx";
import ImportSourceCard from "./ImportSourceCard.jsx";
import ImportStatus from "./ImportStatus.jsx";
import ImportSummary, { listPreviewGroups } from "./ImportSummary.jsx";

const START_STATE = {
  icon: "file-table-outline",
  title: "Upload your schedule",
  message:
    "A CSV or XLSX file of up to 10 MB, with a code, a description and a price for each rate. You check the changes first.",
};

function describeImport({ added_count, changed_count, retired_count }) {
  const counts = { added: added_count, changed: changed_count, retired: retired_count };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([action, count]) => `${formatCount(count, "rate")} ${action}`)
    .join(", ");
}

export default function RateImportScreen({ navigation }) {
  const showToast = useToast();
  const rateImport = useRateImport();
  const { file, preview, picking, reading, confirmation } = rateImport;
  const [chosenGroup, setChosenGroup] = useState(null);
  // Consent to retire rates is given to one preview, and never carries over to the next.
  const [retiringPreview, setRetiringPreview] = useState(null);

  const isReady =
    Boolean(preview) &&
    !reading.isRunning &&
    !reading.error &&
    hasRequiredColumns(preview.column_indexes);
  const retiresMissing = isReady && retiringPreview === preview;
  const groups = isReady ? listPreviewGroups(preview) : [];
  const group = groups.includes(chosenGroup) ? chosenGroup : groups[0];
  const { rows = [], count = 0 } = group ? preview[group] : {};

  async function handleConfirm() {
    const { result } = await confirmation.run({ retiresMissing });
    if (!result) return;
    showToast(describeImport(result));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <AppScreen
      title="Upload rates"
      banner={picking.error && <Banner tone="danger" message={getErrorMessage(picking.error)} />}
      footer={
        isReady && (
          <ImportFooter
            rateImport={rateImport}
            changeCount={
              preview.added.count +
              preview.changed.count +
              (retiresMissing ? preview.missing.count : 0)
            }
            onConfirm={handleConfirm}
          />
        )
      }
    >
      <ListBody
        rows={rows}
        getRowKey={(_, index) => `${group}${index}`}
        renderRow={(row) => <ImportPreviewRow row={row} />}
        empty={
          !file && {
            ...START_STATE,
            action: {
              icon: "file-search-outline",
              label: "Choose file",
              onPress: () => picking.run(),
            },
          }
        }
        header={
          file && (
            <>
              <ImportSourceCard rateImport={rateImport} />
              <ImportStatus rateImport={rateImport} />
              {isReady && (
                <ImportSummary
                  preview={preview}
                  group={group}
                  retiresMissing={retiresMissing}
                  isImporting={confirmation.isRunning}
                  onGroupChange={setChosenGroup}
                  onRetiresMissingChange={(isOn) => setRetiringPreview(isOn ? preview : null)}
                />
              )}
            </>
          )
        }
        footer={
          count > rows.length && (
            <AppText tone="secondary">{`And ${formatCount(count - rows.length, "more row")}.`}</AppText>
          )
        }
      />
    </AppScreen>
  );
}

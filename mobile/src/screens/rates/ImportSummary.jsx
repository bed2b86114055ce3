import { formatCount } from "@threadmark/domain";
import { StyleSheet } from "react-native";
import SwitchRow from "../../components/inputs/SwitchRow.jsx";
import AppText from "../../components/ui/AppText.jsx";
import Card from "../../components/ui/Card.jsx";
import FilterChips from "../../components/ui/FilterChips.jsx";
import { SPACING } from "../../styles/index.js";

// Refused rows come first, so that they are seen before the import is confirmed.
const PREVIEW_GROUP_LABELS = {
  refused: "Refused",
  added: "New",
  changed: "Changed",
  missing: "Not in file",
};

export function listPreviewGroups(preview) {
  return Object.keys(PREVIEW_GROUP_LABELS).filter((group) => preview[group].count > 0);
}

export default function ImportSummary({
  preview,
  group,
  retiresMissing,
  isImporting,
  onGroupChange,
  onRetiresMissingChange,
}) {
  const { added, changed, missing, refused, unchanged_count } = preview;
  const acceptedCount = added.count + changed.count + unchanged_count;
  const details = [
    `${added.count.toLocaleString("en-GB")}\u00a0new`,
    `${changed.count.toLocaleString("en-GB")}\u00a0changed`,
    `${unchanged_count.toLocaleString("en-GB")}\u00a0unchanged`,
  ];

  return (
    <>
      <Card style={styles.card}>
        <AppText variant="title">{`${formatCount(acceptedCount, "rate")} found`}</AppText>
        <AppText tone="secondary">{details.join(", ")}</AppText>
        {refused.count > 0 && (
          <AppText tone="danger">{`${formatCount(refused.count, "row")} will be left out`}</AppText>
        )}
        {missing.count > 0 && acceptedCount > 0 && (
          <SwitchRow
            label={`Retire the ${formatCount(missing.count, "rate")} not in this file`}
            description="Leave this off if the file adds to your schedule."
            value={retiresMissing}
            disabled={isImporting}
            onChange={onRetiresMissingChange}
          />
        )}
      </Card>
      <FilterChips
        options={listPreviewGroups(preview).map((value) => ({
          value,
          label: PREVIEW_GROUP_LABELS[value],
          count: preview[value].count.toLocaleString("en-GB"),
        }))}
        value={group}
        onChange={onGroupChange}
      />
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs } });

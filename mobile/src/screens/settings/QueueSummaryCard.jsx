import { formatByteCount, formatCount } from "@threadmark/domain";
import { sumBy } from "es-toolkit";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import Card from "../../components/ui/Card.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import ProgressBar from "../../components/ui/ProgressBar.jsx";
import { SPACING } from "../../styles/index.js";

/** Progress through the items that have been waiting since this card appeared. */
export default function QueueSummaryCard({ items, isOnline }) {
  const parts = items.flatMap((item) => [item, ...item.follow_ups]);
  const [totalCount, setTotalCount] = useState(parts.length);
  if (parts.length > totalCount) setTotalCount(parts.length);
  const sentCount = totalCount - parts.length;
  const byteCount = sumBy(parts, (part) => part.size_bytes);

  if (!isOnline) {
    return (
      <ListRow
        icon="cloud-clock-outline"
        iconTone="warning"
        title={`${formatCount(items.length, "item")} waiting for a signal`}
        subtitle="Sends by itself while Threadmark is open"
      />
    );
  }
  return (
    <Card>
      <View style={styles.heading}>
        <AppText variant="title">{`Sending ${sentCount + 1} of ${totalCount}`}</AppText>
        {byteCount > 0 && (
          <AppText variant="caption" tone="secondary">
            {formatByteCount(byteCount)} left
          </AppText>
        )}
      </View>
      <ProgressBar progress={sentCount / totalCount} label="Sync progress" />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
});

import { formatCount, getErrorMessage } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import Badge from "../../components/ui/Badge.jsx";
import Button from "../../components/ui/Button.jsx";
import ButtonRow from "../../components/ui/ButtonRow.jsx";
import Card from "../../components/ui/Card.jsx";
import Icon from "../../components/ui/Icon.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import ProgressBar from "../../components/ui/ProgressBar.jsx";
import { SPACING } from "../../styles/index.js";
import QueueItemTile from "./QueueItemTile.jsx";

function describeItem(item, isSending) {
  const fileCount = item.follow_ups.length;
  const parts = [
    isSending && "Sending",
    item.subtitle,
    fileCount > 0 && formatCount(fileCount, "file"),
  ];
  return parts.filter(Boolean).join(", ") || "Waiting";
}

function describeFailure({ error, retry_count }) {
  const retries = retry_count > 0 ? ` Retried ${formatCount(retry_count, "time")}.` : "";
  const location = error.code === "file_missing" ? "" : " Still on this phone.";
  return `${getErrorMessage(error)}${retries}${location}`;
}

export default function QueueItemRow({
  item,
  progress,
  isBlocked,
  onRetry,
  onShare,
  onDiscard,
  onOpenMenu,
}) {
  const isSending = progress !== undefined;

  if (item.state !== "failed") {
    return (
      <ListRow
        leading={<QueueItemTile item={item} />}
        title={item.title}
        subtitle={isBlocked ? "Waiting for an item that failed" : describeItem(item, isSending)}
        trailing={<Icon name="cloud-upload-outline" tone={isSending ? "primary" : "secondary"} />}
        showChevron={false}
        onPress={isSending ? undefined : onOpenMenu}
      >
        {isSending && item.uploads.length > 0 && (
          <ProgressBar progress={progress} label={`Sending ${item.title}`} />
        )}
      </ListRow>
    );
  }
  return (
    <Card tone="danger" outlined padded={false}>
      <ListRow
        plain
        leading={<QueueItemTile item={item} />}
        title={item.title}
        subtitle={item.subtitle}
        trailing={<Badge tone="danger" icon="exclamation-thick" label="Failed" />}
      />
      <View style={styles.details}>
        <AppText variant="caption" tone="secondary">
          {describeFailure(item)}
        </AppText>
        <Button variant="outline" compact icon="refresh" label="Retry" onPress={onRetry} />
        <ButtonRow>
          <Button
            variant="text"
            compact
            icon="share-variant-outline"
            label="Share"
            onPress={onShare}
          />
          <Button
            variant="text"
            compact
            tone="danger"
            icon="delete-outline"
            label="Discard"
            onPress={onDiscard}
          />
        </ButtonRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});

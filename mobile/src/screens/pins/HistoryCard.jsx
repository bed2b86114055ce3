import {
  describeValidationError,
  formatCount,
  formatDateTime,
  listFindings,
} from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import Badge from "../../components/ui/Badge.jsx";
import Card from "../../components/ui/Card.jsx";
import { useTemplate } from "../../hooks/useTemplates.js";
import { OUTCOME_APPEARANCE, SPACING, useAppTheme } from "../../styles/index.js";
import { getUploadState } from "../capture/getUploadState.js";
import MediaThumbnail from "../capture/MediaThumbnail.jsx";
import FindingList from "./FindingList.jsx";
import HistoryHeading from "./HistoryHeading.jsx";
import { summarizeHistory } from "./summarizeHistory.js";

const MAX_THUMBNAIL_COUNT = 2;
const MAX_FINDING_COUNT = 3;

function listBadges(history, shownMediaCount) {
  const hiddenMedia = history.media.slice(shownMediaCount);
  const countHidden = (state) =>
    hiddenMedia.filter((media) => getUploadState(media) === state).length;
  const [pendingCount, failedCount] = [countHidden("pending"), countHidden("failed")];
  return [
    history.sync_state === "waiting" && { icon: "cloud-upload-outline", label: "Waiting to sync" },
    history.sync_state === "failed" && {
      tone: "danger",
      icon: "cloud-alert-outline",
      label: "Not sent",
    },
    history.supersedes_id && { tone: "primary", icon: "pencil-outline", label: "Correction" },
    history.is_superseded && { icon: "pencil-outline", label: "Corrected, no longer counts" },
    shownMediaCount > 0 &&
      hiddenMedia.length > 0 && {
        icon: "image-multiple-outline",
        label: `${hiddenMedia.length} more`,
      },
    pendingCount > 0 && {
      icon: "cloud-upload-outline",
      label: `${formatCount(pendingCount, "upload")} pending`,
    },
    failedCount > 0 && {
      tone: "danger",
      icon: "cloud-alert-outline",
      label: `${formatCount(failedCount, "upload")} failed`,
    },
  ].filter(Boolean);
}

/** `number` is null when earlier histories are missing. `showsMedia` adds the first thumbnails. */
export default function HistoryCard({ history, number, timeZone, isFirst, showsMedia, onPress }) {
  const { colors } = useAppTheme();
  const { template } = useTemplate(history.template_id);
  const { tone, label } = OUTCOME_APPEARANCE[history.outcome];
  const time = formatDateTime(history.effective_at, timeZone);
  const summary = summarizeHistory(history, template);
  const shownMedia = showsMedia ? history.media.slice(0, MAX_THUMBNAIL_COUNT) : [];
  const badges = listBadges(history, shownMedia.length);
  const errorText =
    history.validation_error && describeValidationError(history.validation_error, template);
  const accessibleParts = [
    history.template_name,
    label,
    time,
    history.created_by_name,
    summary,
    errorText,
    ...badges.map((badge) => badge.label),
  ];

  return (
    <View>
      {!isFirst && <View style={[styles.connector, { backgroundColor: colors.borderStrong }]} />}
      <Card
        tone={history.is_superseded ? "neutral" : tone}
        accessibilityLabel={accessibleParts.filter(Boolean).join(", ")}
        onPress={onPress}
      >
        <HistoryHeading history={history} number={number} timeText={time} />
        {template && (
          <FindingList
            findings={listFindings(template, history.answers)}
            maxCount={MAX_FINDING_COUNT}
          />
        )}
        {Boolean(history.outcome_reason) && (
          <AppText variant="label" numberOfLines={3}>
            {history.outcome_reason}
          </AppText>
        )}
        {Boolean(errorText) && (
          <AppText variant="label" tone="danger">
            {`Needs attention. ${errorText}`}
          </AppText>
        )}
        {shownMedia.length > 0 && (
          <View style={styles.thumbnails}>
            {shownMedia.map((media) => (
              <MediaThumbnail key={media.id} media={media} showLabels style={styles.thumbnail} />
            ))}
          </View>
        )}
        {badges.length > 0 && (
          <View style={styles.badges}>
            {badges.map((badge) => (
              <Badge key={badge.label} outlined {...badge} />
            ))}
          </View>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  // Bridges the gap to the card above, in line with the numbers.
  connector: { position: "absolute", top: -SPACING.md, left: 28, width: 2, height: SPACING.md },
  thumbnails: { flexDirection: "row", justifyContent: "space-between" },
  thumbnail: { width: "48.5%", aspectRatio: 3 / 2 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
});

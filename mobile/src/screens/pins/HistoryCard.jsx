import { describeValidationError, formatCount, formatDateTime } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import Badge from "../../components/ui/Badge.jsx";
import Card from "../../components/ui/Card.jsx";
import Icon from "../../components/ui/Icon.jsx";
import OutcomeBadge from "../../components/ui/OutcomeBadge.jsx";
import { OUTCOME_APPEARANCE, RADIUS, SPACING, useAppTheme } from "../../styles/index.js";
import { getUploadState } from "../capture/getUploadState.js";
import MediaThumbnail from "../capture/MediaThumbnail.jsx";
import CardHeading from "./CardHeading.jsx";
import { summarizeHistory } from "./summarizeHistory.js";

const MAX_THUMBNAIL_COUNT = 2;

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

function HistoryNumber({ number, isSuperseded }) {
  const { tones } = useAppTheme();
  return (
    <View
      style={[
        styles.number,
        { backgroundColor: tones[isSuperseded ? "neutral" : "primary"].solid },
      ]}
    >
      {number ? (
        <AppText variant="captionStrong" tone="onSolid" maxFontSizeMultiplier={1.3}>
          {number}
        </AppText>
      ) : (
        <Icon name="history" size={16} tone="onSolid" />
      )}
    </View>
  );
}

/** `number` is null when earlier histories are missing. `showsMedia` adds the first thumbnails. */
export default function HistoryCard({ history, number, templates, timeZone, showsMedia, onPress }) {
  const { tone, label } = OUTCOME_APPEARANCE[history.outcome];
  const time = formatDateTime(history.effective_at, timeZone);
  const summary = summarizeHistory(history, templates);
  const shownMedia = showsMedia ? history.media.slice(0, MAX_THUMBNAIL_COUNT) : [];
  const badges = listBadges(history, shownMedia.length);
  const errorText =
    history.validation_error &&
    describeValidationError(
      history.validation_error,
      templates.find((row) => row.id === history.template_id),
    );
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
    <Card
      tone={history.is_superseded ? "neutral" : tone}
      accessibilityLabel={accessibleParts.filter(Boolean).join(", ")}
      onPress={onPress}
    >
      <CardHeading
        leading={<HistoryNumber number={number} isSuperseded={history.is_superseded} />}
        title={history.template_name}
        subtitle={[time, history.created_by_name].filter(Boolean).join("\n")}
        badge={<OutcomeBadge outcome={history.outcome} />}
      />
      {Boolean(summary) && (
        <AppText variant="label" numberOfLines={4}>
          {summary}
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
  );
}

const styles = StyleSheet.create({
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  thumbnails: { flexDirection: "row", justifyContent: "space-between" },
  thumbnail: { width: "48.5%", aspectRatio: 3 / 2 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
});

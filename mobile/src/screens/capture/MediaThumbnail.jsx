import { formatVideoDuration, getThumbnailPath } from "@threadmark/domain";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import MarkupLayer from "../../components/media/MarkupLayer.jsx";
import ScrimLabel from "../../components/media/ScrimLabel.jsx";
import Badge from "../../components/ui/Badge.jsx";
import Icon from "../../components/ui/Icon.jsx";
import { useFileUri } from "../../hooks/useFileUri.js";
import { RADIUS, SPACING, useAppTheme } from "../../styles/index.js";
import { getUploadState } from "./getUploadState.js";

const PLACEHOLDER_ICONS = {
  loading: "image-outline",
  unavailable: "cloud-off-outline",
  error: "image-broken-variant",
};

/** A square unless `style` sizes it. `showLabels` adds the upload state, source and duration. */
export default function MediaThumbnail({ media, showLabels = false, style }) {
  const { tones } = useAppTheme();
  const uploadState = getUploadState(media);
  const file = useFileUri(getThumbnailPath(media), { isUploaded: uploadState === "uploaded" });

  return (
    <View
      style={[styles.thumbnail, { backgroundColor: tones.neutral.tint }, style ?? styles.square]}
    >
      {file.uri ? (
        <>
          <Image
            testID="media-thumbnail"
            source={{ uri: file.uri }}
            contentFit="cover"
            style={StyleSheet.absoluteFill}
          />
          <MarkupLayer {...media} contentFit="cover" />
        </>
      ) : (
        <Icon name={PLACEHOLDER_ICONS[file.status]} tone="secondary" />
      )}
      {showLabels && (
        <View style={styles.labels}>
          <View style={styles.labelRow}>
            {uploadState === "pending" && (
              <ScrimLabel icon="cloud-upload-outline" label="Pending" />
            )}
            {uploadState === "failed" && (
              <Badge tone="danger" icon="exclamation-thick" label="Failed" />
            )}
          </View>
          <View style={styles.labelRow}>
            {media.kind === "video" && (
              <ScrimLabel icon="play" label={formatVideoDuration(media.duration_s)} />
            )}
            {media.source === "gallery" && <ScrimLabel label="Gallery" />}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.input,
  },
  square: { width: 64, height: 64 },
  labels: { position: "absolute", inset: 6, justifyContent: "space-between" },
  labelRow: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
});

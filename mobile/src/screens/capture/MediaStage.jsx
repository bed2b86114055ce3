import { getErrorMessage, getThumbnailPath } from "@threadmark/domain";
import { Image } from "expo-image";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import MarkupLayer from "../../components/media/MarkupLayer.jsx";
import ZoomableFrame from "../../components/media/ZoomableFrame.jsx";
import Banner from "../../components/ui/Banner.jsx";
import { useFileUri } from "../../hooks/useFileUri.js";
import { FIXED_COLORS, RADIUS, SPACING } from "../../styles/index.js";
import { getUploadState } from "./getUploadState.js";
import VideoPlayback from "./VideoPlayback.jsx";

const UNAVAILABLE_MESSAGES = {
  uploaded: "The full size is not on this phone yet. Connect to load it.",
  pending: "This is still waiting to upload from the phone that took it.",
  failed: "This could not be uploaded. It can be retried on the phone that took it.",
  draft: "This file is no longer on this phone. Remove it and take it again.",
};

/** One photo or video at full size. Its thumbnail stands in while `file` is not ready. */
export default function MediaStage({ media, file, showMarkup, onSwipe }) {
  const uploadState = getUploadState(media);
  const thumbnail = useFileUri(getThumbnailPath(media), { isUploaded: uploadState === "uploaded" });
  const imageUri = file.uri ?? thumbnail.uri;

  if (media.kind === "video" && file.uri)
    return <VideoPlayback uri={file.uri} errorMessage="Share it to open it in another app." />;

  return (
    <View style={styles.fill}>
      <ZoomableFrame aspectRatio={media.width_px / media.height_px || 1} onSwipe={onSwipe}>
        {/* Any other contentFit downsamples to the view, which blurs a zoom. */}
        {imageUri && (
          <Image
            source={{ uri: imageUri }}
            contentFit="fill"
            accessibilityLabel="Photo at full size"
            style={styles.fill}
          />
        )}
        {imageUri && showMarkup && <MarkupLayer {...media} />}
      </ZoomableFrame>
      {file.status === "loading" && (
        <View style={styles.spinnerLayer}>
          <ActivityIndicator
            size="large"
            color={FIXED_COLORS.white}
            aria-label="Loading"
            style={styles.spinner}
          />
        </View>
      )}
      {file.status === "unavailable" && (
        <Banner
          rounded
          icon="cloud-off-outline"
          message={UNAVAILABLE_MESSAGES[uploadState]}
          style={styles.banner}
        />
      )}
      {file.status === "error" && (
        <Banner
          rounded
          tone="danger"
          icon="alert-circle-outline"
          message={getErrorMessage(file.error)}
          action={{ label: "Retry", onPress: file.retry }}
          style={styles.banner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  spinnerLayer: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  spinner: { padding: SPACING.md, borderRadius: RADIUS.pill, backgroundColor: FIXED_COLORS.scrim },
  banner: { marginTop: SPACING.sm, marginHorizontal: SPACING.gutter },
});

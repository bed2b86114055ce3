import { chunk } from "es-toolkit";
import { Children } from "react";
import { StyleSheet, View } from "react-native";
import PressableArea from "../../components/ui/PressableArea.jsx";
import { RADIUS, SPACING } from "../../styles/index.js";
import { getUploadState } from "./getUploadState.js";
import MediaThumbnail from "./MediaThumbnail.jsx";

export const TILE_STYLE = { aspectRatio: 3 / 2, borderRadius: RADIUS.input };

const UPLOAD_STATE_HINTS = { pending: "Waiting to upload", failed: "Upload failed" };

export function MediaTile({ media, index, onPress }) {
  return (
    <PressableArea
      label={`${media.kind === "video" ? "Video" : "Photo"} ${index + 1}`}
      accessibilityHint={UPLOAD_STATE_HINTS[getUploadState(media)]}
      style={TILE_STYLE}
      onPress={onPress}
    >
      <MediaThumbnail media={media} showLabels style={styles.fill} />
    </PressableArea>
  );
}

/** Lays its children out in two equal columns. */
export default function MediaTileGrid({ children }) {
  return (
    <View style={styles.grid}>
      {chunk(Children.toArray(children), 2).map(([leftTile, rightTile], rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <View style={styles.fill}>{leftTile}</View>
          <View style={styles.fill}>{rightTile}</View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.md },
  row: { flexDirection: "row", gap: SPACING.md },
  fill: { flex: 1 },
});

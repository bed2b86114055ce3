import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import FullScreenOverlay from "../../components/media/FullScreenOverlay.jsx";
import OverlayHeader from "../../components/media/OverlayHeader.jsx";
import ZoomableFrame from "../../components/media/ZoomableFrame.jsx";
import AppText from "../../components/ui/AppText.jsx";
import Icon from "../../components/ui/Icon.jsx";
import PressableArea from "../../components/ui/PressableArea.jsx";
import { useFileUri } from "../../hooks/useFileUri.js";
import { RADIUS, SPACING, useAppTheme } from "../../styles/index.js";

const PLACEHOLDERS = {
  loading: { icon: "image-outline", text: "Loading photo" },
  unavailable: { icon: "cloud-off-outline", text: "Connect to load this photo" },
  // A message arrives before its photo does.
  error: { icon: "refresh", text: "Photo on its way. Tap to try again" },
};

export default function MessageAttachment({ path, title }) {
  const { tones } = useAppTheme();
  const { uri, status, retry } = useFileUri(path);
  const [aspectRatio, setAspectRatio] = useState(1);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PressableArea
        label={uri ? "Open photo" : PLACEHOLDERS[status].text}
        style={[styles.frame, { backgroundColor: tones.neutral.tint }]}
        onPress={uri ? () => setIsOpen(true) : retry}
      >
        {uri ? (
          <Image
            source={{ uri }}
            contentFit="cover"
            style={StyleSheet.absoluteFill}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          />
        ) : (
          <View style={styles.placeholder}>
            <Icon name={PLACEHOLDERS[status].icon} tone="secondary" />
            <AppText variant="caption" tone="secondary" style={styles.placeholderText}>
              {PLACEHOLDERS[status].text}
            </AppText>
          </View>
        )}
      </PressableArea>
      {isOpen && (
        <FullScreenOverlay label="Photo">
          <OverlayHeader title={title} onClose={() => setIsOpen(false)} />
          <ZoomableFrame aspectRatio={aspectRatio}>
            <Image
              source={{ uri }}
              contentFit="fill"
              accessibilityLabel="Photo at full size"
              style={styles.fullSize}
            />
          </ZoomableFrame>
        </FullScreenOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 4 / 3,
    marginVertical: SPACING.xs,
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.input,
  },
  placeholder: { alignItems: "center", gap: SPACING.xs, padding: SPACING.md },
  placeholderText: { textAlign: "center" },
  fullSize: { flex: 1 },
});

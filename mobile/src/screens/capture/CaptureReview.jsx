import { getErrorMessage } from "@threadmark/domain";
import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import ConfirmDialog from "../../components/dialogs/ConfirmDialog.jsx";
import OverlayHeader from "../../components/media/OverlayHeader.jsx";
import Banner from "../../components/ui/Banner.jsx";
import Button from "../../components/ui/Button.jsx";
import ButtonRow from "../../components/ui/ButtonRow.jsx";
import { MAX_FIXED_FONT_SCALE, SPACING } from "../../styles/index.js";
import VideoPlayback from "./VideoPlayback.jsx";

/** Retake or keep. `onKeepAndContinue` is absent when there is no room for another. */
export default function CaptureReview({
  header,
  capture,
  isSaving,
  error,
  onRetake,
  onKeep,
  onKeepAndContinue,
  onClose,
}) {
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  return (
    <>
      <OverlayHeader
        {...header}
        closeLabel="Close camera"
        onClose={() => setIsConfirmingClose(!isSaving)}
      />
      {capture.kind === "video" ? (
        <VideoPlayback uri={capture.uri} errorMessage="Tap Retake to record it again." />
      ) : (
        <Image
          source={{ uri: capture.uri }}
          contentFit="contain"
          accessibilityLabel="The photo that you took"
          style={styles.fill}
        />
      )}
      <View style={styles.controls}>
        {error && (
          <Banner
            rounded
            tone="danger"
            icon="alert-circle-outline"
            message={getErrorMessage(error)}
          />
        )}
        {onKeepAndContinue && (
          <Button
            label="Keep and add another"
            maxFontScale={MAX_FIXED_FONT_SCALE}
            variant="text"
            icon="plus"
            disabled={isSaving}
            onPress={onKeepAndContinue}
          />
        )}
        <ButtonRow>
          <Button
            label="Retake"
            variant="outline"
            icon="camera-retake-outline"
            disabled={isSaving}
            onPress={onRetake}
          />
          <Button label="Keep" icon="check" loading={isSaving} onPress={onKeep} />
        </ButtonRow>
      </View>
      <ConfirmDialog
        visible={isConfirmingClose}
        destructive
        title={`Discard this ${capture.kind}?`}
        confirmLabel="Discard"
        onConfirm={onClose}
        onDismiss={() => setIsConfirmingClose(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { gap: SPACING.sm, padding: SPACING.gutter, paddingTop: SPACING.sm },
});

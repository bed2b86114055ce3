import { formatVideoDuration, getErrorMessage, MAX_VIDEO_DURATION_S } from "@threadmark/domain";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import FittedFrame from "../../components/media/FittedFrame.jsx";
import OverlayHeader from "../../components/media/OverlayHeader.jsx";
import ScrimLabel from "../../components/media/ScrimLabel.jsx";
import ShutterButton from "../../components/media/ShutterButton.jsx";
import TorchButton from "../../components/media/TorchButton.jsx";
import Banner from "../../components/ui/Banner.jsx";
import FilterChips from "../../components/ui/FilterChips.jsx";
import RoundButton from "../../components/ui/RoundButton.jsx";
import { useAction } from "../../hooks/useAction.js";
import { useCameraSession } from "../../hooks/useCameraSession.js";
import { useServices } from "../../hooks/useServices.js";
import { SIZES, SPACING } from "../../styles/index.js";

const KIND_OPTIONS = [
  { value: "photo", label: "Photo" },
  { value: "video", label: "Video" },
];
// The shapes that the camera saves, so that the preview crops nothing.
const ASPECT_RATIOS = { photo: 3 / 4, video: 9 / 16 };
const MOUNT_ERROR_MESSAGE =
  "The camera could not start. Close other apps that use it and try again, or choose from the gallery.";

function RecordingCountdown() {
  const [remainingSeconds, setRemainingSeconds] = useState(MAX_VIDEO_DURATION_S);

  useEffect(() => {
    const endMs = Date.now() + MAX_VIDEO_DURATION_S * 1000;
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, (endMs - Date.now()) / 1000)),
      1000,
    );
    return () => clearInterval(timer);
  }, []);

  return <ScrimLabel icon="record" label={`${formatVideoDuration(remainingSeconds)} left`} />;
}

export default function Viewfinder({
  header,
  torch,
  includeVideos,
  onCapture,
  onOpenGallery,
  onClose,
}) {
  const { CameraView } = useServices();
  const camera = useCameraSession();
  const shutter = useAction(async () => onCapture(await camera.capture()));
  const errorMessage = camera.hasMountError
    ? MOUNT_ERROR_MESSAGE
    : shutter.error && getErrorMessage(shutter.error);

  return (
    <>
      <OverlayHeader
        {...header}
        closeLabel="Close camera"
        onClose={camera.isRecording ? camera.stopRecording : onClose}
      />
      <FittedFrame aspectRatio={ASPECT_RATIOS[camera.kind]}>
        {(size) => (
          <View style={size}>
            <CameraView
              key={camera.kind}
              {...camera.cameraProps}
              enableTorch={torch.isOn}
              style={styles.fill}
            />
            <View style={styles.labels}>
              {camera.isRecording && <RecordingCountdown />}
              {camera.isMuted && (
                <ScrimLabel icon="microphone-off" label="No sound: the microphone is not allowed" />
              )}
            </View>
          </View>
        )}
      </FittedFrame>
      <View style={styles.controls}>
        {Boolean(errorMessage) && (
          <Banner rounded tone="danger" icon="alert-circle-outline" message={errorMessage} />
        )}
        {includeVideos && (
          <View style={styles.kinds}>
            {!shutter.isRunning && (
              <FilterChips
                options={KIND_OPTIONS}
                value={camera.kind}
                onChange={camera.chooseKind}
              />
            )}
          </View>
        )}
        <View style={styles.shutterRow}>
          <RoundButton
            icon="image-multiple-outline"
            label="Choose from gallery"
            disabled={shutter.isRunning}
            onPress={onOpenGallery}
          />
          <ShutterButton
            isVideo={camera.kind === "video"}
            isRecording={camera.isRecording}
            isBusy={shutter.isRunning && !camera.isRecording}
            disabled={!camera.isReady}
            onPress={() => (camera.isRecording ? camera.stopRecording() : shutter.run())}
          />
          <TorchButton {...torch} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  labels: {
    position: "absolute",
    top: SPACING.md,
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: "center",
    gap: SPACING.sm,
  },
  controls: { gap: SPACING.sm, padding: SPACING.gutter, paddingTop: SPACING.sm },
  kinds: { minHeight: SIZES.target, alignItems: "center" },
  shutterRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-around" },
});

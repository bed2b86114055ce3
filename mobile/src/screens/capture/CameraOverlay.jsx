import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import FullScreenOverlay from "../../components/media/FullScreenOverlay.jsx";
import OverlayHeader from "../../components/media/OverlayHeader.jsx";
import EmptyState from "../../components/ui/EmptyState.jsx";
import { useAction } from "../../hooks/useAction.js";
import { useCameraPermission } from "../../hooks/useCameraPermission.js";
import CaptureReview from "./CaptureReview.jsx";
import Viewfinder from "./Viewfinder.jsx";

function PermissionNotice({ action, onOpenGallery }) {
  return (
    <ScrollView contentContainerStyle={styles.notice}>
      <EmptyState
        icon="camera-off-outline"
        title="Allow the camera"
        message="Threadmark uses the camera to record the condition of an asset. It takes a picture only when you press the shutter."
        action={action}
        secondaryAction={{ label: "Choose from gallery", onPress: onOpenGallery }}
      />
    </ScrollView>
  );
}

function CameraSteps({
  title,
  subtitle,
  isQuick,
  includeVideos,
  canAddAnother,
  onKeep,
  onOpenGallery,
  onClose,
}) {
  const permission = useCameraPermission();
  const [reviewedCapture, setReviewedCapture] = useState(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const header = { title, subtitle };

  const keep = useAction(async (capture, { shouldClose }) => {
    await onKeep(capture);
    if (shouldClose) onClose();
    else setReviewedCapture(null);
  });

  async function handleCapture(capture) {
    keep.clearError();
    // A quick photo that could not be saved goes to review, where Keep tries again.
    const needsReview = !isQuick || (await keep.run(capture, { shouldClose: true })).error;
    if (needsReview) setReviewedCapture(capture);
  }

  if (reviewedCapture) {
    return (
      <CaptureReview
        header={header}
        capture={reviewedCapture}
        isSaving={keep.isRunning}
        error={keep.error}
        onRetake={() => setReviewedCapture(null)}
        onKeep={() => keep.run(reviewedCapture, { shouldClose: true })}
        onKeepAndContinue={
          canAddAnother ? () => keep.run(reviewedCapture, { shouldClose: false }) : null
        }
        onClose={onClose}
      />
    );
  }

  if (permission.status !== "granted") {
    return (
      <>
        <OverlayHeader {...header} closeLabel="Close camera" onClose={onClose} />
        {permission.status === "denied" && (
          <PermissionNotice action={permission.action} onOpenGallery={onOpenGallery} />
        )}
      </>
    );
  }

  return (
    <Viewfinder
      header={header}
      torch={{ isOn: isTorchOn, onChange: setIsTorchOn }}
      includeVideos={includeVideos && !isQuick}
      onCapture={handleCapture}
      onOpenGallery={onOpenGallery}
      onClose={onClose}
    />
  );
}

/**
 * The camera, over the whole app. `onKeep(capture)` stores a capture; if it rejects, the capture
 * stays on screen with the reason. With `isQuick`, the shutter keeps the photo and closes.
 */
export default function CameraOverlay(props) {
  return (
    <FullScreenOverlay label="Camera">
      <CameraSteps {...props} />
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({ notice: { flexGrow: 1 } });

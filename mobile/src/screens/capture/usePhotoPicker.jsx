import { useState } from "react";
import { useAction } from "../../hooks/useAction.js";
import { useMediaCapture } from "../../hooks/useMediaCapture.js";
import CameraOverlay from "./CameraOverlay.jsx";

/**
 * One photo from the camera or the gallery. Render `overlay`, and call `openCamera`.
 * `onPick({ uri, width_px, height_px })` gets an upright, resized JPEG in the cache directory, which
 * it must import at once. `error` is the gallery's; the camera shows its own.
 */
export function usePhotoPicker({ title, onPick }) {
  const { pickCaptures, resizePhoto } = useMediaCapture();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const keepCapture = async (capture) => onPick(await resizePhoto(capture.uri));

  const gallery = useAction(async () => {
    setIsCameraOpen(false);
    const [capture] = await pickCaptures({ limit: 1 });
    if (capture) await keepCapture(capture);
  });

  return {
    openCamera: () => setIsCameraOpen(true),
    isBusy: gallery.isRunning,
    error: gallery.error,
    overlay: isCameraOpen && (
      <CameraOverlay
        title={title}
        onKeep={keepCapture}
        onOpenGallery={gallery.run}
        onClose={() => setIsCameraOpen(false)}
      />
    ),
  };
}

import { AppError, CONTENT_TYPES, MAX_VIDEO_DURATION_S } from "@threadmark/domain";
import { useRef, useState } from "react";
import { useGetNow } from "./useClock.js";
import { useServices } from "./useServices.js";

// iOS records HEVC by default, which many browsers and older phones cannot play.
const RECORDING_OPTIONS = { maxDuration: MAX_VIDEO_DURATION_S, codec: "avc1" };
const VIDEO_BITRATE = 4_000_000;

async function runCamera(operation) {
  try {
    return (await operation()).uri;
  } catch (error) {
    throw new AppError("camera_failed", `The camera failed: ${error.message}`);
  }
}

/** The state of one open camera. `cameraProps` go on `CameraView`; `capture()` gives a capture. */
export function useCameraSession() {
  const { cameraPermissions, haptics } = useServices();
  const getNow = useGetNow();
  const cameraRef = useRef(null);
  const [kind, setKind] = useState("photo");
  const [readyKind, setReadyKind] = useState(null);
  const [hasMountError, setHasMountError] = useState(false);
  const [isMuted, setIsMuted] = useState(false);
  const [isRecording, setIsRecording] = useState(false);

  async function chooseKind(newKind) {
    // Android refuses to record sound without the permission, but records a silent video.
    if (newKind === "video") {
      setIsMuted(!(await cameraPermissions.requestMicrophonePermission()).granted);
    }
    setKind(newKind);
  }

  async function recordVideo() {
    const startMs = Date.now();
    setIsRecording(true);
    try {
      const uri = await runCamera(() => cameraRef.current.recordAsync(RECORDING_OPTIONS));
      return {
        uri,
        duration_s: Math.min((Date.now() - startMs) / 1000, MAX_VIDEO_DURATION_S),
        content_type: uri.endsWith(".mov") ? CONTENT_TYPES.mov : CONTENT_TYPES.mp4,
      };
    } finally {
      setIsRecording(false);
    }
  }

  const takePhoto = async () => ({
    uri: await runCamera(() => cameraRef.current.takePictureAsync()),
  });

  async function capture() {
    haptics.signalSelection();
    const details = { kind, source: "camera", captured_at: getNow() };
    return { ...details, ...(await (kind === "video" ? recordVideo() : takePhoto())) };
  }

  return {
    kind,
    chooseKind,
    isReady: readyKind === kind,
    hasMountError,
    isMuted: isMuted && kind === "video",
    isRecording,
    capture,
    stopRecording: () => cameraRef.current.stopRecording(),
    cameraProps: {
      ref: cameraRef,
      mode: kind === "video" ? "video" : "picture",
      mute: isMuted,
      videoQuality: "720p",
      videoBitrate: VIDEO_BITRATE,
      responsiveOrientationWhenOrientationLocked: true,
      onCameraReady: () => setReadyKind(kind),
      onMountError: () => setHasMountError(true),
    },
  };
}

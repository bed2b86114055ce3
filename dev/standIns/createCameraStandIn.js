import { createElement, useEffect, useImperativeHandle, useRef } from "react";

/**
 * The part of expo-camera that the app uses, and `controls` that play the user and the scene.
 * `Preview` draws the viewfinder. `createPhoto()` resolves to a uri, and `recordVideo(stopped)` to
 * the uri of a recording that ends when the `stopped` promise resolves.
 */
export function createCameraStandIn({ Preview, createPhoto, recordVideo }) {
  const barcodeListeners = new Set();
  let isGranted = true;

  function CameraView({ ref, onCameraReady, onBarcodeScanned, ...props }) {
    const stopRecordingRef = useRef(null);

    useImperativeHandle(ref, () => ({
      takePictureAsync: async () => ({ uri: await createPhoto() }),
      async recordAsync({ maxDuration }) {
        let timer;
        const stopped = new Promise((resolve) => {
          stopRecordingRef.current = resolve;
          timer = setTimeout(resolve, maxDuration * 1000);
        });
        const uri = await recordVideo(stopped);
        clearTimeout(timer);
        return { uri };
      },
      stopRecording: () => stopRecordingRef.current?.(),
    }));

    useEffect(() => {
      onCameraReady?.();
    }, [onCameraReady]);

    useEffect(() => () => stopRecordingRef.current?.(), []);

    useEffect(() => {
      if (!onBarcodeScanned) return undefined;
      barcodeListeners.add(onBarcodeScanned);
      return () => barcodeListeners.delete(onBarcodeScanned);
    }, [onBarcodeScanned]);

    return createElement(Preview, { testID: "camera-view", ...props });
  }

  const getPermission = async () => ({ granted: isGranted, canAskAgain: isGranted });

  return {
    services: {
      CameraView,
      cameraPermissions: {
        getCameraPermission: getPermission,
        requestCameraPermission: getPermission,
        requestMicrophonePermission: getPermission,
      },
    },
    controls: {
      setCameraPermission(isAllowed) {
        isGranted = isAllowed;
      },
      isCameraScanning: () => barcodeListeners.size > 0,
      scanBarcode(data) {
        [...barcodeListeners].forEach((onScanned) => onScanned({ type: "qr", data }));
      },
    },
  };
}

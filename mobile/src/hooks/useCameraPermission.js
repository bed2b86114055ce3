import { useCallback, useRef } from "react";
import { useForegroundValue } from "./useForegroundValue.js";
import { useServices } from "./useServices.js";

const REFUSED_PERMISSION = { granted: false, canAskAgain: false };

/**
 * Asks for the camera once on mount. `status` is "checking", "granted" or "denied", and `action` is
 * the button that gets past a denial.
 */
export function useCameraPermission() {
  const { cameraPermissions, system } = useServices();
  const hasRequested = useRef(false);

  // Android's prompt sends the app to the background, so asking on each return would never end.
  const readPermission = useCallback(() => {
    if (hasRequested.current) return cameraPermissions.getCameraPermission();
    hasRequested.current = true;
    return cameraPermissions.requestCameraPermission();
  }, [cameraPermissions]);
  const [permission, setPermission] = useForegroundValue(readPermission, REFUSED_PERMISSION);

  if (!permission) return { status: "checking" };
  if (permission.granted) return { status: "granted" };
  const action = permission.canAskAgain
    ? {
        label: "Allow camera",
        onPress: async () => setPermission(await cameraPermissions.requestCameraPermission()),
      }
    : { label: "Open settings", onPress: () => system.openSettings() };
  return { status: "denied", action };
}

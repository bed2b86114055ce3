import AsyncStorage from "@react-native-async-storage/async-storage";
import DateTimePicker from "@react-native-community/datetimepicker";
import NetInfo from "@react-native-community/netinfo";
import { AppError } from "@threadmark/domain";
import { Camera, CameraView } from "expo-camera";
import { randomUUID } from "expo-crypto";
import * as Haptics from "expo-haptics";
import * as imageManipulatorLibrary from "expo-image-manipulator";
import * as secureStoreLibrary from "expo-secure-store";
import { shareAsync } from "expo-sharing";
import { getThumbnailAsync } from "expo-video-thumbnails";
import { Linking, Share } from "react-native";
import * as nfcLibrary from "react-native-nfc-manager";
import { appState } from "./appState.js";
import { createFiles } from "./createFiles.js";
import { createImageProcessor } from "./createImageProcessor.js";
import { createNfcReader } from "./createNfcReader.js";
import { createSecureStore } from "./createSecureStore.js";
import { expoFileSystem } from "./expoFileSystem.js";
import { documentPicker, imagePicker } from "./pickers.js";
import { printer } from "./printer.js";
import { removeTemporaryFiles } from "./removeTemporaryFiles.js";
import VideoPlayer from "./VideoPlayer.jsx";

function createNetwork() {
  // The app's own requests decide whether the server is reachable, so no other host is polled.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    watchConnection: (onChange) =>
      NetInfo.addEventListener((state) => onChange(state.isConnected !== false)),
  };
}

async function createVideoPoster(uri) {
  try {
    const poster = await getThumbnailAsync(uri);
    return { uri: poster.uri, width_px: poster.width, height_px: poster.height };
  } catch (error) {
    throw new AppError("video_unreadable", `Cannot read a frame of "${uri}": ${error.message}`);
  }
}

/** The phone's implementation of the services in docs/device-services.md. Call it once, at launch. */
export function createDeviceServices() {
  removeTemporaryFiles();
  return {
    createId: randomUUID,
    storage: AsyncStorage,
    secureStore: createSecureStore(secureStoreLibrary),
    files: createFiles(expoFileSystem),
    network: createNetwork(),
    appState,
    haptics: {
      signalSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
      signalError: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
      signalSelection: () => Haptics.selectionAsync(),
    },
    sharing: {
      shareFile: shareAsync,
      shareText: (text) => Share.share({ message: text }),
    },
    system: {
      openSettings: () => Linking.openSettings(),
      openUrl: (url) => Linking.openURL(url),
    },
    printer,
    documentPicker,
    imagePicker,
    imageProcessor: createImageProcessor(imageManipulatorLibrary),
    videoProcessor: { createPoster: createVideoPoster },
    cameraPermissions: {
      getCameraPermission: Camera.getCameraPermissionsAsync,
      requestCameraPermission: Camera.requestCameraPermissionsAsync,
      requestMicrophonePermission: Camera.requestMicrophonePermissionsAsync,
    },
    nfc: createNfcReader(nfcLibrary),
    CameraView,
    VideoPlayer,
    DateTimePicker,
  };
}

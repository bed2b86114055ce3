import AsyncStorage from "@react-native-async-storage/async-storage";
import { appState } from "@threadmark/mobile/src/services/appState.js";
import { createFiles } from "@threadmark/mobile/src/services/createFiles.js";
import { createNfcReader } from "@threadmark/mobile/src/services/createNfcReader.js";
import { randomUUID } from "expo-crypto";
import { CameraPreview, DateTimePicker, VideoPlayer } from "./browserComponents.jsx";
import { browserFileSystem } from "./browserFileSystem.js";
import { createPhoto, createPoster, recordVideo, resizeImage } from "./browserMedia.js";
import { documentPicker, imagePicker } from "./browserPickers.js";
import { createCameraStandIn } from "./createCameraStandIn.js";
import { createNfcStandIn } from "./createNfcStandIn.js";

const doNothing = async () => {};
const openInTab = async (url) => void window.open(url, "_blank");
const createObjectUrl = (text, type) => URL.createObjectURL(new Blob([text], { type }));

function watchConnection(onChange) {
  const controller = new AbortController();
  const handleChange = () => onChange(navigator.onLine);
  window.addEventListener("online", handleChange, { signal: controller.signal });
  window.addEventListener("offline", handleChange, { signal: controller.signal });
  handleChange();
  return () => controller.abort();
}

/**
 * The device services for the browser preview. The camera's and NFC's controls are on
 * `window.threadmarkDevice`, for the console and for Playwright.
 */
export function createBrowserStandIns() {
  const camera = createCameraStandIn({ Preview: CameraPreview, createPhoto, recordVideo });
  const nfc = createNfcStandIn();
  window.threadmarkDevice = { ...camera.controls, ...nfc.controls };

  return {
    createId: randomUUID,
    storage: AsyncStorage,
    secureStore: AsyncStorage,
    files: createFiles(browserFileSystem),
    network: { watchConnection },
    appState,
    haptics: { signalSuccess: doNothing, signalError: doNothing, signalSelection: doNothing },
    sharing: {
      shareFile: openInTab,
      shareText: (text) => openInTab(createObjectUrl(text, "text/plain;charset=utf-8")),
    },
    system: {
      openSettings: async () => camera.controls.setCameraPermission(true),
      openUrl: openInTab,
    },
    printer: {
      printPdf: openInTab,
      createPdf: async (html) => createObjectUrl(html, "text/html;charset=utf-8"),
    },
    documentPicker,
    imagePicker,
    imageProcessor: { resizeImage },
    videoProcessor: { createPoster },
    nfc: createNfcReader(nfc.library),
    ...camera.services,
    VideoPlayer,
    DateTimePicker,
  };
}

import { createCameraStandIn } from "@threadmark/dev/standIns/createCameraStandIn.js";
import { createNfcStandIn } from "@threadmark/dev/standIns/createNfcStandIn.js";
import { createReminderStandIns } from "@threadmark/dev/standIns/createReminderStandIns.js";
import { createFiles } from "@threadmark/mobile/src/services/createFiles.js";
import { createImageProcessor } from "@threadmark/mobile/src/services/createImageProcessor.js";
import { createNfcReader } from "@threadmark/mobile/src/services/createNfcReader.js";
import { createSecureStore } from "@threadmark/mobile/src/services/createSecureStore.js";
import { randomUUID } from "node:crypto";
import { createElement } from "react";
import { createKeychain } from "./device/createKeychain.js";
import { createTestFileSystem } from "./device/createTestFileSystem.js";
import { createTestMedia } from "./device/createTestMedia.js";
import { createTestStorage } from "./device/createTestStorage.js";

function createObservable(value, { emitsOnWatch }) {
  const listeners = new Set();
  return {
    watch(onChange) {
      listeners.add(onChange);
      if (emitsOnWatch) onChange(value);
      return () => listeners.delete(onChange);
    },
    set(newValue) {
      value = newValue;
      [...listeners].forEach((onChange) => onChange(value));
    },
  };
}

/** Pickers that answer with what a test queued, and otherwise as if the user cancelled. */
function createPickers({ createCacheFile }) {
  const pickedFiles = [];
  const pickedMediaLists = [];

  function describeFile({ name, content, ...overrides }) {
    const uri = createCacheFile(name, content);
    return { uri, name, size_bytes: Buffer.byteLength(content), ...overrides };
  }

  const photoFields = { kind: "photo", content_type: "image/jpeg", duration_s: null, exif: null };

  return {
    services: {
      documentPicker: { pickFile: async () => pickedFiles.shift() ?? null },
      imagePicker: { pickMedia: async () => pickedMediaLists.shift() ?? [] },
    },
    controls: {
      /** `file` is `{ name, content }`; its other fields override the picker's result. */
      queuePickedFile: (file) => pickedFiles.push(describeFile(file)),
      queuePickedMedia: (files) =>
        pickedMediaLists.push(files.map((file) => describeFile({ ...photoFields, ...file }))),
    },
  };
}

/**
 * Every service of docs/device-services.md except `api` and `mediaStore`, and `controls` for the
 * test. The app's own adapters run over stand-ins for the native libraries. Handing one device to a
 * second app is a restart.
 */
export function createTestDevice({ storageLimitBytes } = {}) {
  const { storage, controls: storageControls } = createTestStorage({
    limitBytes: storageLimitBytes,
  });
  const { fileSystem, controls: fileControls } = createTestFileSystem();
  const keychain = createKeychain();
  const media = createTestMedia(fileControls);
  const camera = createCameraStandIn({ Preview: "CameraView", ...media });
  const nfc = createNfcStandIn();
  const pickers = createPickers(fileControls);
  const connection = createObservable(true, { emitsOnWatch: true });
  const foreground = createObservable(true, { emitsOnWatch: false });

  // What the app handed to the system, oldest first.
  const outputs = {
    hapticSignals: [],
    sharedFiles: [],
    sharedTexts: [],
    printedUris: [],
    openedUrls: [],
  };

  return {
    config: { desktopUrl: "https://reports.threadmark.example", version: "1.0.0" },
    createId: randomUUID,
    storage,
    secureStore: createSecureStore(keychain.library),
    files: createFiles(fileSystem),
    network: { watchConnection: connection.watch },
    appState: { watchForeground: foreground.watch },
    haptics: {
      signalSuccess: async () => outputs.hapticSignals.push("success"),
      signalError: async () => outputs.hapticSignals.push("error"),
      signalSelection: async () => outputs.hapticSignals.push("selection"),
    },
    sharing: {
      shareFile: async (uri, options) => outputs.sharedFiles.push({ uri, ...options }),
      shareText: async (text) => outputs.sharedTexts.push(text),
    },
    system: {
      openSettings: async () => outputs.openedUrls.push("app-settings:"),
      openUrl: async (url) => outputs.openedUrls.push(url),
    },
    printer: {
      printPdf: async (uri) => outputs.printedUris.push(uri),
      createPdf: async (html) => fileControls.createCacheFile("document.html", html),
    },
    imageProcessor: createImageProcessor(media.imageManipulatorLibrary),
    videoProcessor: { createPoster: media.createPoster },
    nfc: createNfcReader(nfc.library),
    ...pickers.services,
    ...camera.services,
    ...createReminderStandIns(),
    VideoPlayer: (props) => createElement("VideoPlayer", { testID: "video-player", ...props }),
    DateTimePicker: (props) => createElement("DateTimePicker", props),

    controls: {
      ...outputs,
      ...storageControls,
      ...fileControls,
      ...keychain.controls,
      ...pickers.controls,
      ...camera.controls,
      ...nfc.controls,
      setConnected: connection.set,
      setForeground: foreground.set,
    },
  };
}

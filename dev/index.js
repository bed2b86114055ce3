import "@expo/metro-runtime";
import { createApi } from "@threadmark/api";
import { createPhoneApi } from "@threadmark/mobile/src/services/createPhoneApi.js";
import { createSignedUrlMediaStore } from "@threadmark/mobile/src/services/createSignedUrlMediaStore.js";
import { startApp } from "@threadmark/mobile/src/startApp.jsx";
import Constants from "expo-constants";
import { browserLocalPersistence } from "firebase/auth";
import { Platform } from "react-native";
import { addLocalDownloads, createFakeMediaStore } from "./fakeMediaStore.js";
import { getApiSettings } from "./getApiSettings.js";
import { getPorts } from "./runner/backendSettings.js";
import { createReminderStandIns } from "./standIns/createReminderStandIns.js";
import { followBrowserFontSize } from "./standIns/followBrowserFontSize.js";

const isBrowser = Platform.OS === "web";
const host = process.env.EXPO_PUBLIC_THREADMARK_HOST || "127.0.0.1";
const portOverride = isBrowser && new URLSearchParams(window.location.search).get("port");
const ports = getPorts(Number(portOverride || process.env.EXPO_PUBLIC_THREADMARK_PORT));
const settings = getApiSettings(ports, host);

// Each set of modules throws on import on the other platform, so it is required only where it runs.
function createBrowserServices() {
  const { createBrowserStandIns } = require("./standIns/createBrowserStandIns.js");
  followBrowserFontSize();
  const api = createApi({ settings, persistence: browserLocalPersistence });
  return { ...createBrowserStandIns(), ...createReminderStandIns({ api }), api };
}

function createPhoneServices() {
  const {
    createDeviceServices,
  } = require("@threadmark/mobile/src/services/createDeviceServices.js");
  const {
    createReminderServices,
  } = require("@threadmark/mobile/src/services/createReminderServices.js");
  const device = createDeviceServices();
  const api = createPhoneApi({ settings, secureStore: device.secureStore });
  return { ...device, ...createReminderServices({ api }), api };
}

const services = isBrowser ? createBrowserServices() : createPhoneServices();
const mediaStore = createSignedUrlMediaStore(services);
const fakeMediaServices = process.env.EXPO_PUBLIC_THREADMARK_FAKE_MEDIA && {
  mediaStore: createFakeMediaStore({ files: services.files, seedStore: mediaStore }),
  files: addLocalDownloads(services.files),
};

startApp({
  ...services,
  mediaStore,
  ...fakeMediaServices,
  config: { desktopUrl: `http://${host}:${ports.desktop}`, version: Constants.expoConfig.version },
});

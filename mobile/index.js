import Constants from "expo-constants";
import { createDeviceServices } from "./src/services/createDeviceServices.js";
import { createPhoneApi } from "./src/services/createPhoneApi.js";
import { createReminderServices } from "./src/services/createReminderServices.js";
import { createSignedUrlMediaStore } from "./src/services/createSignedUrlMediaStore.js";
import { startApp } from "./src/startApp.jsx";

const { extra, version } = Constants.expoConfig;
const device = createDeviceServices();
const api = createPhoneApi({ settings: extra.firebase, secureStore: device.secureStore });

startApp({
  ...device,
  ...createReminderServices({ api }),
  api,
  mediaStore: createSignedUrlMediaStore({ api, files: device.files, createId: device.createId }),
  config: { desktopUrl: extra.desktopUrl, version },
});

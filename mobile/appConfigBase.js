const { withBackupExclusion } = require("./plugins/withBackupExclusion.js");
const { withHttpClient } = require("./plugins/withHttpClient.js");
const { withStorageSize } = require("./plugins/withStorageSize.js");

const BRAND_NAVY = "#0F1729";
const BRAND_BLUE = "#2563EB";
const APPLICATION_ID = "uk.threadmark.app";
// iOS reports an ISO 7816 tag, such as NTAG 424 or DESFire, only if it has a declared application.
const NDEF_APPLICATION_ID = "D2760000850101";

const cameraPermission =
  "Threadmark uses the camera to photograph assets, record video and scan QR tags.";
const microphonePermission = "Threadmark uses the microphone to record sound with your videos.";
const photosPermission = "Threadmark lets you add photos and floor plans from your library.";
const nfcPermission = "Threadmark reads NFC tags to open the asset that they are fixed to.";

/** The config that the release and dev/ share. `assetDirectory` is relative to the Expo project. */
function createBaseConfig(assetDirectory) {
  return {
    name: "Threadmark",
    slug: "threadmark",
    scheme: "threadmark",
    version: require("./package.json").version,
    platforms: ["ios", "android"],
    orientation: "default",
    userInterfaceStyle: "automatic",
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: BRAND_BLUE,
      },
      // The system pickers grant access to the chosen file, so no storage permission is needed.
      blockedPermissions: [
        "android.permission.SYSTEM_ALERT_WINDOW",
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "android.permission.READ_MEDIA_IMAGES",
        "android.permission.READ_MEDIA_VIDEO",
        "android.permission.READ_MEDIA_AUDIO",
      ],
    },
    plugins: [
      ["expo-camera", { cameraPermission, microphonePermission }],
      ["expo-image-picker", { cameraPermission, microphonePermission, photosPermission }],
      [
        "react-native-nfc-manager",
        { nfcPermission, includeNdefEntitlement: false, selectIdentifiers: [NDEF_APPLICATION_ID] },
      ],
      [
        "expo-notifications",
        { icon: `${assetDirectory}/notification-icon.png`, color: BRAND_BLUE },
      ],
      ["expo-secure-store", { faceIDPermission: false }],
      [
        "expo-splash-screen",
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 112,
          backgroundColor: BRAND_NAVY,
        },
      ],
      "@react-native-community/datetimepicker",
      withBackupExclusion,
      withHttpClient,
      withStorageSize,
    ],
  };
}

module.exports = { createBaseConfig };

import { createBaseConfig } from "@threadmark/mobile/appConfigBase.js";

const baseConfig = createBaseConfig("../mobile/assets");

// A phone reaches the emulators over HTTP on the LAN. Android's debug manifest already allows that.
export default {
  ...baseConfig,
  name: "Threadmark Dev",
  scheme: "threadmark-dev",
  platforms: [...baseConfig.platforms, "web"],
  web: { name: "Threadmark", output: "single", favicon: "../mobile/assets/splash-icon.png" },
  android: { ...baseConfig.android, package: `${baseConfig.android.package}.dev` },
  ios: {
    ...baseConfig.ios,
    bundleIdentifier: `${baseConfig.ios.bundleIdentifier}.dev`,
    infoPlist: {
      ...baseConfig.ios.infoPlist,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
      NSLocalNetworkUsageDescription: "Threadmark Dev connects to the emulators on your computer.",
    },
  },
};

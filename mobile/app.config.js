const { createBaseConfig } = require("./appConfigBase.js");

function getRequiredSetting(settingName) {
  const value = process.env[settingName]?.trim();
  if (!value) throw new Error(`The environment variable ${settingName} is required and is not set`);
  return value;
}

module.exports = () => ({
  ...createBaseConfig("./assets"),
  extra: {
    firebase: {
      apiKey: getRequiredSetting("THREADMARK_FIREBASE_API_KEY"),
      projectId: getRequiredSetting("THREADMARK_FIREBASE_PROJECT_ID"),
    },
    desktopUrl: getRequiredSetting("THREADMARK_DESKTOP_URL"),
  },
});

const { withAppDelegate } = require("expo/config-plugins");
const { insertCode } = require("./insertCode.js");

const SWIFT_CODE = `    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    var documentDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    try? documentDirectory.setResourceValues(resourceValues)`;

/**
 * iOS backs up the document directory, which holds every photo, plan and document, and
 * expo-file-system cannot set the attribute that prevents it.
 */
function withBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = insertCode(modConfig.modResults.contents, {
      tag: "threadmark-backup-exclusion",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      code: SWIFT_CODE,
    });
    return modConfig;
  });
}

module.exports = { withBackupExclusion };

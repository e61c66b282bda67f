const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

const SWIFT_SOURCE = `    let documentsURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    try? (documentsURL as NSURL).setResourceValue(true, forKey: .isExcludedFromBackupKey)`;

/** Keeps message photos and exported PDFs out of iCloud, as `allowBackup: false` does on Android. */
function excludeDocumentsFromBackup(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "exclude-documents-from-backup",
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });
}

module.exports = excludeDocumentsFromBackup;

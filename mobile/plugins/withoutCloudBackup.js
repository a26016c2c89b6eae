const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

// expo-file-system has no call for this. AsyncStorage marks its own folder, and caches are never copied.
const EXCLUDE_DOCUMENTS = `    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }`;

/** Keeps downloaded documents, which may be restricted, out of an iPhone's iCloud backup. */
module.exports = function withoutCloudBackup(config) {
  return withAppDelegate(config, (app) => {
    app.modResults.contents = CodeGenerator.mergeContents({
      src: app.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: "without-cloud-backup",
      comment: "//",
    }).contents;
    return app;
  });
};

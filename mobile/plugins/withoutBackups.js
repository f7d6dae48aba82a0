const { withAppDelegate, withInfoPlist } = require("expo/config-plugins");

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;

// Apple asks for the flag to be set anew, since some file operations reset it. It covers a folder's contents.
const EXCLUSION = `    // Saved reports and pages stay out of iCloud and computer backups.
    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }

`;

/**
 * Keeps bid data out of device backups, which a wipe or a deletion could never reach.
 * expo-file-system cannot set the flag. Caches and tmp are never backed up.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) => {
  const withStorageFlag = withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = true;
    return mod;
  });
  return withAppDelegate(withStorageFlag, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(EXCLUSION)) return mod;
    if (!LAUNCH.test(contents)) {
      throw new Error(
        "withoutBackups found no didFinishLaunchingWithOptions in the AppDelegate.",
      );
    }
    mod.modResults.contents = contents.replace(LAUNCH, `$&${EXCLUSION}`);
    return mod;
  });
};

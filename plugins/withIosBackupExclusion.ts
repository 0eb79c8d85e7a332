import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

/** Documents/SQLite is expo-sqlite's `defaultDatabaseDirectory`. It must exist to hold the attribute. */
const SWIFT_SOURCE = `    do {
      var databaseDirectory = URL.documentsDirectory.appendingPathComponent("SQLite")
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude Documents/SQLite from backup: %@", error.localizedDescription)
    }`;

/** Excludes the database directory from iCloud backup at every launch. Throws if `anchor` has no match. */
const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'backup-exclusion',
      comment: '    //',
    }).contents;
    return modConfig;
  });

export default withIosBackupExclusion;

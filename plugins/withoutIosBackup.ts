import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const EXCLUDE_DOCUMENTS = `    var backupRule = URLResourceValues()
    backupRule.isExcludedFromBackup = true
    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    try? documents.setResourceValues(backupRule)`;

/**
 * Keeps the team's files out of iCloud backups, as its records and tokens already are. Restored
 * without those, they would only take up space. expo-file-system has no call for this.
 */
const withoutIosBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      tag: 'kerbline-no-backup',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

export default withoutIosBackup;

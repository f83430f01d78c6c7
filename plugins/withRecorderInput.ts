import { type ConfigPlugin, withInfoPlist, withPodfileProperties } from 'expo/config-plugins';

type RecorderInputOptions = {
  /** False leaves the key capture code out of the binary, as App Store guideline 2.5.9 requires. */
  iosVolumeKeys: boolean;
  /** Subdirectories of the document directory to keep out of iCloud backups. */
  iosBackupExcludedDirectories: string[];
};

/** Passes the iOS options to the podspec and the app delegate subscriber of recorder-input. */
const withRecorderInput: ConfigPlugin<RecorderInputOptions> = (config, options) => {
  const configWithPodProperty = withPodfileProperties(config, (podConfig) => {
    podConfig.modResults['recorderInput.volumeKeys'] = String(options.iosVolumeKeys);
    return podConfig;
  });

  return withInfoPlist(configWithPodProperty, (plistConfig) => {
    plistConfig.modResults.BackupExcludedDirectories = options.iosBackupExcludedDirectories;
    return plistConfig;
  });
};

export default withRecorderInput;

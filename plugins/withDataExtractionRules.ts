import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** From Android 12, `allowBackup="false"` no longer prevents device-to-device transfers. */
const withDataExtractionRules: ConfigPlugin = (config) => {
  const configWithRulesFile = withDangerousMod(config, [
    'android',
    async (androidConfig) => {
      const { platformProjectRoot } = androidConfig.modRequest;
      const exclusions = {
        exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })),
      };
      await XML.writeXMLAsync({
        path: `${platformProjectRoot}/app/src/main/res/xml/${RESOURCE_NAME}.xml`,
        xml: {
          'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions },
        },
      });
      return androidConfig;
    },
  ]);

  return withAndroidManifest(configWithRulesFile, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return manifestConfig;
  });
};

export default withDataExtractionRules;

import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];
const METRO_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
];

async function addMetroPermissions(manifestPath: string): Promise<void> {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const otherPermissions = (document.manifest['uses-permission'] ?? []).filter(
    (permission) => !METRO_PERMISSIONS.includes(permission.$['android:name']),
  );
  document.manifest['uses-permission'] = [
    ...otherPermissions,
    ...METRO_PERMISSIONS.map((name) => ({ $: { 'android:name': name, 'tools:node': 'replace' } })),
  ];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document);
}

/**
 * The main manifest blocks network access. The manifests of the debug build types take priority
 * over it in the merge, so only a development build can reach Metro.
 */
const withDebugNetworkAccess: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (androidConfig) => {
      const { platformProjectRoot } = androidConfig.modRequest;
      for (const buildType of DEBUG_BUILD_TYPES) {
        await addMetroPermissions(
          `${platformProjectRoot}/app/src/${buildType}/AndroidManifest.xml`,
        );
      }
      return androidConfig;
    },
  ]);

export default withDebugNetworkAccess;

const path = require('node:path');

const { AndroidConfig, withDangerousMod, XML } = require('expo/config-plugins');

const DEBUG_SOURCE_SETS = ['debug', 'debugOptimized'];
const INTERNET_PERMISSION = {
  $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'replace' },
};

/** app.json blocks INTERNET in every build. Debug builds need it to load JavaScript from Metro. */
module.exports = function withDebugInternetPermission(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      for (const sourceSet of DEBUG_SOURCE_SETS) {
        const manifestPath = path.join(
          modConfig.modRequest.platformProjectRoot,
          `app/src/${sourceSet}/AndroidManifest.xml`,
        );
        const xml = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
        xml.manifest['uses-permission'] = [INTERNET_PERMISSION];
        await XML.writeXMLAsync({ path: manifestPath, xml });
      }
      return modConfig;
    },
  ]);
};

const fs = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
} = require('expo/config-plugins');

const SIZE_KEY = 'AsyncStorage_db_size_in_MB';
/** The default of 6 MB holds about 10,000 trades. */
const SIZE_MB = '512';
const RULES_NAME = 'private_storage_rules';

const exclusions = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

// From Android 12, allowBackup="false" no longer stops a transfer to another device.
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${exclusions}
  </cloud-backup>
  <device-transfer>
${exclusions}
  </device-transfer>
</data-extraction-rules>
`;

const withLargerDatabase = (config) =>
  withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter(({ key }) => key !== SIZE_KEY);
    mod.modResults = [...others, { type: 'property', key: SIZE_KEY, value: SIZE_MB }];
    return mod;
  });

const withRulesInManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return mod;
  });

const withRulesFile = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await fs.mkdir(folder, { recursive: true });
      await fs.writeFile(path.join(folder, `${RULES_NAME}.xml`), RULES);
      return mod;
    },
  ]);

module.exports = (config) => withRulesFile(withRulesInManifest(withLargerDatabase(config)));

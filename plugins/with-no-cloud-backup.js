const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withAppDelegate, withDangerousMod } = require('expo/config-plugins');

const RULES_NAME = 'no_backup_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const exclusions = STORAGE_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join('\n');
const ANDROID_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${exclusions}
  </cloud-backup>
  <device-transfer>
${exclusions}
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, allowBackup no longer covers transfers to another device. These rules do. */
function withAndroidRules(config) {
  const withRulesFile = withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, `${RULES_NAME}.xml`), ANDROID_RULES);
      return mod;
    },
  ]);
  return withAndroidManifest(withRulesFile, (mod) => {
    const { $: application } = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application['android:allowBackup'] = 'false';
    application['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return mod;
  });
}

const END_OF_LAUNCH = /^.*return super\.application\(application, didFinishLaunchingWithOptions:/m;
const EXCLUDE_DOCUMENTS = `    // The player's records and the pack are in Documents, and must stay on this device.
    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)

`;

/** iOS has no setting for this: the app marks the folder, at every launch. */
function withIosExclusion(config) {
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(EXCLUDE_DOCUMENTS)) return mod;
    if (!END_OF_LAUNCH.test(contents)) throw new Error('Cannot turn off iCloud backup: AppDelegate.swift has changed.');
    mod.modResults.contents = contents.replace(END_OF_LAUNCH, `${EXCLUDE_DOCUMENTS}$&`);
    return mod;
  });
}

module.exports = (config) => withIosExclusion(withAndroidRules(config));

import path from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RESOURCE_DIRECTORY = 'app/src/main/res';

/** With an `include` rule, Android leaves out every path that no such rule names. */
function createResources(directory: string): Record<string, XML.XMLObject> {
  const snapshotRule = { domain: 'file', path: `${directory}/` };
  return {
    // Android 12 and later. The database and the attachments are both in the `file` domain.
    'xml/data_extraction_rules.xml': {
      'data-extraction-rules': {
        'cloud-backup': {
          $: { disableIfNoEncryptionCapabilities: 'true' },
          include: { $: snapshotRule },
        },
        'device-transfer': { include: { $: { domain: 'file', path: '.' } } },
      },
    },
    // Android 9 to 11.
    'xml-v28/backup_rules.xml': {
      'full-backup-content': {
        include: [
          { $: { ...snapshotRule, requireFlags: 'clientSideEncryption' } },
          { $: { ...snapshotRule, requireFlags: 'deviceToDeviceTransfer' } },
        ],
      },
    },
    // Android 7 and 8 cannot encrypt a backup or parse `requireFlags`. This path never exists.
    'xml/backup_rules.xml': {
      'full-backup-content': { include: { $: { domain: 'file', path: 'nonexistent' } } },
    },
  };
}

/** Limits Android's cloud backup to `directory`, which is relative to the app's files directory. */
const withBackupRules: ConfigPlugin<{ directory: string }> = (config, { directory }) => {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    return modConfig;
  });
  return withDangerousMod(configWithManifest, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      for (const [fileName, xml] of Object.entries(createResources(directory))) {
        const filePath = path.join(platformProjectRoot, RESOURCE_DIRECTORY, fileName);
        await XML.writeXMLAsync({ path: filePath, xml });
      }
      return modConfig;
    },
  ]);
};

export default withBackupRules;

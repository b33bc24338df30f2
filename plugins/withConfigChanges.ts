import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** Adds `changes` to the configuration changes for which Android does not recreate the activity. */
const withConfigChanges: ConfigPlugin<{ changes: string[] }> = (config, { changes }) =>
  withAndroidManifest(config, (modConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const existingChanges = attributes['android:configChanges']?.split('|') ?? [];
    attributes['android:configChanges'] = [...new Set([...existingChanges, ...changes])].join('|');
    return modConfig;
  });

export default withConfigChanges;

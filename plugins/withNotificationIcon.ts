import { cp } from 'node:fs/promises';
import path from 'node:path';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

const DRAWABLE_PATH = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';

/** Adds `icon`, a white 96 px PNG, as the drawable that Notifee's `smallIcon` names. */
const withNotificationIcon: ConfigPlugin<{ icon: string }> = (config, { icon }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(path.join(projectRoot, icon), path.join(platformProjectRoot, DRAWABLE_PATH));
      return modConfig;
    },
  ]);

export default withNotificationIcon;

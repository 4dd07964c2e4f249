import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { writeAndroidResources } from './writeAndroidResources';
import { NOTIFICATION_ICON_NAME } from '../src/services/native/resourceNames';

const KEEP_RULES = `<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/${NOTIFICATION_ICON_NAME}" />
`;

/** Adds the small icon of Android notifications from a 96 px white-on-transparent PNG. */
const withNotificationIcon: ConfigPlugin<{ imagePath: string }> = (config, { imagePath }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const image = await readFile(path.resolve(projectRoot, imagePath));
      await writeAndroidResources(projectRoot, {
        [`drawable-xxxhdpi/${NOTIFICATION_ICON_NAME}.png`]: image,
        // Only JavaScript names the icon, so resource shrinking would remove it. The rule cannot be
        // in raw/keep.xml, which the bundling step generates.
        'raw/notification_icon_keep.xml': KEEP_RULES,
      });
      return modConfig;
    },
  ]);

export default withNotificationIcon;

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

import { writeAndroidResources } from './writeAndroidResources';
import { USER_STORAGE_ID } from '../src/services/native/resourceNames';

const INCLUDE_RULES = `
    <include domain="file" path="mmkv/${USER_STORAGE_ID}" />
    <include domain="file" path="mmkv/${USER_STORAGE_ID}.crc" />`;

/** Read by Android 11 and earlier. */
const BACKUP_RULES = `<?xml version="1.0" encoding="utf-8"?>
<full-backup-content>${INCLUDE_RULES}
</full-backup-content>
`;

/** Read by Android 12 and later. */
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${INCLUDE_RULES}
  </cloud-backup>
  <device-transfer>${INCLUDE_RULES}
  </device-transfer>
</data-extraction-rules>
`;

const withBackupAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

/**
 * Limits Android's backup to the user data. The guide cache and the web view's data could exceed
 * the 25 MB quota, and Android then backs up nothing.
 */
const withBackupRules: ConfigPlugin = (config) =>
  withDangerousMod(withBackupAttributes(config), [
    'android',
    async (modConfig) => {
      await writeAndroidResources(modConfig.modRequest.projectRoot, {
        'xml/backup_rules.xml': BACKUP_RULES,
        'xml/data_extraction_rules.xml': DATA_EXTRACTION_RULES,
      });
      return modConfig;
    },
  ]);

export default withBackupRules;

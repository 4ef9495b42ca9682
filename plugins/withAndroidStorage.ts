import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** AsyncStorage's default of 6 MB holds about 35,000 uses. */
const DATABASE_SIZE_MB = 512;

// Only the database, which holds the records. That leaves out the photos and the sync token.
const INCLUDE_DATABASE = '<include domain="database" path="." />';

const RULES_BY_RESOURCE_NAME = {
  // Android 11 and earlier.
  backup_rules: `<full-backup-content>${INCLUDE_DATABASE}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>${INCLUDE_DATABASE}</cloud-backup>
  <device-transfer>${INCLUDE_DATABASE}</device-transfer>
</data-extraction-rules>`,
};

const withDatabaseSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      `${DATABASE_SIZE_MB}`,
    );
    return modConfig;
  });

const withBackupRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      for (const [name, rules] of Object.entries(RULES_BY_RESOURCE_NAME)) {
        await writeFile(path.join(directory, `${name}.xml`), `${rules}\n`);
      }
      return modConfig;
    },
  ]);

const withBackupAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

/** Raises AsyncStorage's size limit and includes its database in Android's backups. */
const withAndroidStorage: ConfigPlugin = (config) =>
  withPlugins(config, [withDatabaseSize, withBackupRuleFiles, withBackupAttributes]);

export default withAndroidStorage;

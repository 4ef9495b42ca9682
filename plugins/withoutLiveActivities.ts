import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Removes the Live Activities declaration that expo-widgets adds, because the app starts none. It
 * must be listed before that plugin: the mods of later plugins run first.
 */
const withoutLiveActivities: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSSupportsLiveActivities;
    delete modConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return modConfig;
  });

export default withoutLiveActivities;

import path from 'node:path';

import { getConfig, type ExpoConfig } from 'expo/config';

const { name, slug, scheme, version, ios, android } = getConfig(path.resolve(__dirname, '..'), {
  skipPlugins: true,
}).exp;

const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  // Expo CLI opens the installed development build by these identifiers.
  ios: { bundleIdentifier: ios?.bundleIdentifier },
  android: { package: android?.package },
  platforms: ['ios', 'android', 'web'],
};

export default config;

import path from 'node:path';

import { getConfig, type ExpoConfig } from 'expo/config';

const { name, slug, scheme, version } = getConfig(path.resolve(__dirname, '..'), {
  skipPlugins: true,
}).exp;

const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/icon.png' },
};

export default config;

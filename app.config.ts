import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = { name: 'Wellworn', slug: 'wellworn', scheme: 'wellworn', version: '1.0.0' };

export default config;

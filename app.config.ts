import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Land Plot Measurement',
  slug: 'land-plot-measurement',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};

export default config;

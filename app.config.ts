import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Food Cost Tracker',
  slug: 'food-cost-tracker',
  scheme: 'foodcost',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  // Otherwise whatever two lazy screens share is loaded before the first screen.
  experiments: { chunking: { mode: 'granular' } },
};

export default config;

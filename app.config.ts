import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Food Cost Tracker',
  slug: 'food-cost-tracker',
  scheme: 'foodcost',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};

export default config;

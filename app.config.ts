import type { ExpoConfig } from 'expo/config';

const APP_ID = 'org.foodallergydiary.app';

export default (): ExpoConfig => ({
  name: 'Food Allergy Diary',
  slug: 'food-allergy-diary',
  scheme: 'foodallergydiary',
  userInterfaceStyle: 'dark',
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID },
  web: { output: 'single' },
});

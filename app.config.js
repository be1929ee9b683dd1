// JavaScript, because an installed package has no TypeScript compiler to read it with.
const { description, version } = require('./package.json');
const { background_color: backgroundColor, name } = require('./public/manifest.json');

const appId = process.env.APP_ID || 'org.foodallergydiary.app';
const mapsKey = process.env.ANDROID_MAPS_KEY || undefined;

// The server's PUBLIC_URL. Phones verify links and passkeys over HTTPS only.
const server = process.env.EXPO_PUBLIC_API_URL;
const linkHost = server?.startsWith('https://') ? new URL(server).hostname : undefined;

const cameraPermission = 'The camera is used only when you take a photo for an entry, a profile or an allergy card.';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name,
  description,
  version,
  slug: 'food-allergy-diary',
  scheme: 'foodallergydiary',
  userInterfaceStyle: 'dark',
  backgroundColor,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    associatedDomains: linkHost ? [`applinks:${linkHost}`, `webcredentials:${linkHost}`] : undefined,
  },
  android: {
    package: appId,
    // An offline diary stays on the phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor },
    // Expo's template and libraries declare these. The system's pickers need no storage access, and the nearest
    // pharmacy no precise location.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'ACCESS_FINE_LOCATION',
    ].map((permission) => `android.permission.${permission}`),
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, pathPrefix: '/r/' }],
          },
        ]
      : undefined,
  },
  web: { output: 'single', favicon: './public/icon-192.png' },
  extra: { hasAndroidMapsKey: Boolean(mapsKey) },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor }],
    [
      'expo-camera',
      { cameraPermission, microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission,
        microphonePermission: false,
        photosPermission: 'Only the photos that you choose are added to an entry, a profile or an allergy card.',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your location is used only to find the nearest pharmacies.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
  ],
};

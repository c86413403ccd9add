import type { ExpoConfig } from 'expo/config';

const ID = 'app.studentparttimejob';
const FOREST = '#345635';
const androidMapKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

const config: ExpoConfig = {
  name: 'Student Part Time Job',
  slug: 'student-part-time-job',
  version: '1.0.0',
  scheme: 'studentparttimejob',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: ID,
    config: { usesNonExemptEncryption: false },
    // Plain http only to a development server on the same network.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  locales: {
    es: {
      ios: {
        NSCameraUsageDescription:
          'Haz una foto de tu documento de identidad, tu justificante de estudios o tu negocio.',
        NSPhotoLibraryUsageDescription:
          'Elige una foto de tu documento de identidad, tu justificante de estudios o tu negocio.',
        NSLocationWhenInUseUsageDescription: 'Sitúa la dirección de tu negocio en el mapa.',
      },
    },
    ca: {
      ios: {
        NSCameraUsageDescription:
          'Fes una foto del teu document d’identitat, del justificant d’estudis o del teu negoci.',
        NSPhotoLibraryUsageDescription:
          'Tria una foto del teu document d’identitat, del justificant d’estudis o del teu negoci.',
        NSLocationWhenInUseUsageDescription: 'Situa l’adreça del teu negoci al mapa.',
      },
    },
  },
  android: {
    package: ID,
    // The device holds cached applications and chats.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: FOREST,
    },
    // WRITE_EXTERNAL_STORAGE stays: on Android 9 and before, the picker won't open the camera without it.
    blockedPermissions: [
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'DOWNLOAD_WITHOUT_NOTIFICATION',
      'ACCESS_FINE_LOCATION',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  extra: { hasAndroidMapKey: Boolean(androidMapKey) },
  plugins: [
    'expo-router',
    'expo-web-browser',
    ['expo-localization', { supportedLocales: ['en', 'es', 'ca'] }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: FOREST }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/mark.png', color: FOREST }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Take a photo of your ID, your proof of studies or your business.',
        photosPermission: 'Choose a photo of your ID, your proof of studies or your business.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Place your business’s address on the map.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapKey }],
    '@react-native-community/datetimepicker',
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
  ],
  // Only the web build lives under a path; the phone's links start at the scheme.
  experiments: { typedRoutes: true, reactCompiler: true, baseUrl: process.env.WEB_BASE_URL },
};

export default config;

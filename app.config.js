const { version } = require('./package.json');

const isRelease = process.env.SHEAF_RELEASE === '1';

const CAMERA = 'Sheaf uses the camera to scan documents and codes.';
const MICROPHONE = 'Sheaf uses the microphone to record voice notes.';
const PHOTOS = 'Sheaf reads your photos on this device to import pages and to find duplicates.';

const BLUE = '#006ADE';

// Development builds load their JavaScript over the network and draw their errors over other apps.
const DEVELOPMENT_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.SYSTEM_ALERT_WINDOW'];
// expo-network asks for this only to report the IP address.
const UNUSED_PERMISSIONS = ['android.permission.ACCESS_WIFI_STATE'];

const OPENED_TYPES = ['application/pdf', 'image/*'];

module.exports = {
  name: 'Sheaf',
  slug: 'sheaf',
  scheme: 'sheaf',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.sheaf.scanner',
    deploymentTarget: '18.0',
    infoPlist: {
      // Otherwise a restored phone gets the files back without their records.
      RCTAsyncStorageExcludeFromBackup: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'PDF or image',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: ['com.adobe.pdf', 'public.image'],
        },
      ],
      // iOS then hands over a copy, never the sender's file.
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },
  android: {
    package: 'app.sheaf.scanner',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BLUE,
    },
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: OPENED_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
    blockedPermissions: [...UNUSED_PERMISSIONS, ...(isRelease ? DEVELOPMENT_PERMISSIONS : [])],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    // The screens are English, and would be mirrored on an Arabic or Hebrew phone.
    ['expo-localization', { supportsRTL: false }],
    // iOS ends an app built with Xcode 27 at launch unless it uses scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F9F9F9',
        dark: { backgroundColor: '#000000' },
      },
    ],
    ['./plugins/withAsyncStorageSize', { megabytes: 256 }],
    './plugins/withFreshIntent',
    [
      'expo-sharing',
      {
        android: { enabled: true, singleShareMimeTypes: OPENED_TYPES, multipleShareMimeTypes: OPENED_TYPES },
      },
    ],
    ['expo-camera', { cameraPermission: CAMERA, microphonePermission: MICROPHONE }],
    [
      'expo-image-picker',
      { photosPermission: PHOTOS, cameraPermission: CAMERA, microphonePermission: MICROPHONE },
    ],
    [
      'expo-audio',
      { microphonePermission: MICROPHONE, enableBackgroundRecording: true, enableBackgroundPlayback: false },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission: MICROPHONE,
        speechRecognitionPermission: 'Sheaf transcribes your voice notes on this device.',
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS,
        savePhotosPermission: 'Sheaf saves the QR codes that you make to your photos.',
        // Cleanup's banner offers the same choice.
        preventAutomaticLimitedAccessAlert: true,
        granularPermissions: ['photo', 'video'],
      },
    ],
  ],
};

const { version } = require('./package.json');

const isRelease = process.env.SHEAF_RELEASE === '1';

const CAMERA = 'Sheaf uses the camera to scan documents and codes.';
const MICROPHONE = 'Sheaf uses the microphone to record voice notes.';
const PHOTOS = 'Sheaf reads your photos on this device to import pages and to find duplicates.';

module.exports = {
  name: 'Sheaf',
  slug: 'sheaf',
  scheme: 'sheaf',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'app.sheaf.scanner',
    deploymentTarget: '18.0',
    // Otherwise a restored phone gets the files back without their records.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: 'app.sheaf.scanner',
    allowBackup: false,
    // Development builds load their JavaScript over the network.
    blockedPermissions: isRelease ? ['android.permission.INTERNET'] : [],
  },
  web: { output: 'single' },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-splash-screen',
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
        granularPermissions: ['photo', 'video'],
      },
    ],
  ],
};

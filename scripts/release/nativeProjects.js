// Generates the release Android and iOS projects in a scratch folder, and checks what they ask for.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const plist = require('@expo/plist').default;
const { parseStringPromise } = require('xml2js');
const { ROOT, commandOf, runExpo } = require('../support/commands');

const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'assets', 'plugins'];

const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE', // Only whether the phone is online: the store's message, and expo-image.
  'CAMERA',
  'FOREGROUND_SERVICE', // Recording while the screen is locked.
  'FOREGROUND_SERVICE_MICROPHONE',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS', // The notice that such a recording must show.
  'READ_EXTERNAL_STORAGE up to API 32',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'RECORD_AUDIO',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE up to API 32',
];

const IOS_USAGE_TEXTS = {
  NSCameraUsageDescription: /^Sheaf .*camera.*scan/,
  NSMicrophoneUsageDescription: /^Sheaf .*microphone.*record/,
  NSPhotoLibraryAddUsageDescription: /^Sheaf .*saves.*QR/,
  NSPhotoLibraryUsageDescription: /^Sheaf .*photos.*duplicates/,
  NSSpeechRecognitionUsageDescription: /^Sheaf .*transcribes.*on this device/,
};

const read = (...parts) => fs.readFileSync(path.join(...parts), 'utf8');
const readManifest = async (file) => (await parseStringPromise(read(file))).manifest;

function askAutolinking(question) {
  const args = [commandOf('expo-modules-autolinking'), question, '--platform', 'android', '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: ROOT, encoding: 'utf8' }));
}

/** The manifests that Gradle merges into a release from the packages that are linked. */
function libraryManifests() {
  const { modules } = askAutolinking('resolve');
  const { dependencies } = askAutolinking('react-native-config');
  return [
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ]
    .flatMap((folder) =>
      ['main', 'release'].map((set) => path.join(folder, 'src', set, 'AndroidManifest.xml')),
    )
    .filter((file) => fs.existsSync(file));
}

function mergedPermissions(manifests) {
  const entries = manifests.flatMap((manifest) => manifest?.['uses-permission'] ?? []).map(({ $ }) => $);
  const removed = entries.filter((entry) => entry['tools:node'] === 'remove');
  const labels = entries
    .filter((entry) => !removed.some((other) => other['android:name'] === entry['android:name']))
    .map(({ 'android:name': name, 'android:maxSdkVersion': lastApi }) =>
      [name.replace('android.permission.', ''), lastApi].filter(Boolean).join(' up to API '),
    );
  return [...new Set(labels)].sort();
}

/** The actions by which other apps can hand the app a file of this type. */
const actionsTaking = (manifest, type) =>
  manifest.application[0].activity[0]['intent-filter']
    .filter(({ data = [] }) => data.some(({ $ }) => $['android:mimeType'] === type))
    .map(({ action }) => action[0].$['android:name'].split('.').at(-1))
    .sort();

async function checkAndroid(project) {
  const manifest = await readManifest(path.join(project, 'app/src/main/AndroidManifest.xml'));
  const libraries = await Promise.all(libraryManifests().map(readManifest));
  assert.ok(mergedPermissions(libraries).includes('INTERNET'), "The libraries' manifests were not read");
  assert.deepEqual(mergedPermissions([manifest, ...libraries]), ANDROID_PERMISSIONS);
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false', 'Android backup must be off');
  for (const type of ['application/pdf', 'image/*']) {
    assert.deepEqual(actionsTaking(manifest, type), ['SEND', 'SEND_MULTIPLE', 'VIEW']);
  }
  assert.match(read(project, 'gradle.properties'), /^AsyncStorage_db_size_in_MB=\d{3,}$/m);
  assert.match(
    read(project, 'app/src/main/java/app/sheaf/scanner/MainActivity.kt'),
    /LAUNCHED_FROM_HISTORY[^]*super\.onCreate/,
    'A file that once started the app would be imported again',
  );
}

function checkIos(project) {
  const { NSLocalNetworkUsageDescription, ...info } = plist.parse(read(project, 'Sheaf/Info.plist'));
  const xcodeProject = read(project, 'Sheaf.xcodeproj/project.pbxproj');

  // The development launcher's text stays out of a release only through its own build phase.
  assert.match(NSLocalNetworkUsageDescription, /Expo Dev Launcher/);
  assert.ok(
    xcodeProject.includes('Strip Local Network Keys for Release'),
    'A release would ask for the network',
  );

  const usageKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), Object.keys(IOS_USAGE_TEXTS));
  for (const [key, wording] of Object.entries(IOS_USAGE_TEXTS)) assert.match(info[key], wording);

  assert.ok(info.UIApplicationSceneManifest, 'Built with Xcode 27, the app would be ended at launch');
  assert.doesNotMatch(read(project, 'Sheaf/AppDelegate.swift'), /UIWindow\(/, 'The scene makes the window');
  assert.deepEqual(info.CFBundleDocumentTypes[0].LSItemContentTypes, ['com.adobe.pdf', 'public.image']);
  assert.equal(info.LSSupportsOpeningDocumentsInPlace, false, 'Other apps must hand over copies');
  assert.deepEqual(info.UIBackgroundModes, ['audio']);
  assert.equal(info.RCTAsyncStorageExcludeFromBackup, false, 'Records must be backed up with their files');
  assert.deepEqual(Object.keys(plist.parse(read(project, 'Sheaf/Sheaf.entitlements'))), []);
  assert.equal(JSON.parse(read(project, 'Podfile.properties.json'))['ios.deploymentTarget'], '18.0');
  assert.ok(xcodeProject.includes('IPHONEOS_DEPLOYMENT_TARGET = 18.0;'), 'The app must need iOS 18');
}

async function checkNativeProjects() {
  // Not in place, which would overwrite the projects of a development build.
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'sheaf-prebuild-'));
  try {
    for (const input of PREBUILD_INPUTS) {
      fs.cpSync(path.join(ROOT, input), path.join(folder, input), { recursive: true });
    }
    fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
    runExpo(['prebuild', folder, '--no-install'], { SHEAF_RELEASE: '1' });
    await checkAndroid(path.join(folder, 'android'));
    checkIos(path.join(folder, 'ios'));
  } finally {
    fs.rmSync(folder, { recursive: true, force: true });
  }
}

module.exports = { checkNativeProjects };

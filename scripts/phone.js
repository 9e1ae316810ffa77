const { main, runExpo } = require('./support/commands');
const { installWhatIsMissing } = require('./support/install');
const { fingerprint, readStamp, writeStamp } = require('./support/stamps');

const RELEASE_OPTIONS = { ios: ['--configuration', 'Release'], android: ['--variant', 'release'] };

main(() => {
  const [platform, ...args] = process.argv.slice(2);
  const release = args.includes('--release') || process.env.SHEAF_RELEASE === '1';
  const env = { SHEAF_RELEASE: release ? '1' : '0' };
  installWhatIsMissing();

  // Prebuild adds to a native project but never takes away, and the two variants' permissions differ.
  const stamp = `${platform}/.stamp.json`;
  const inputs = `${release} ${fingerprint(['app.config.js', 'assets', 'plugins', 'package.json'])}`;
  if (readStamp(stamp) !== inputs) {
    runExpo(['prebuild', '--clean', '--platform', platform], { ...env, EXPO_NO_GIT_STATUS: '1' });
    writeStamp(stamp, inputs);
  }

  const expoArgs = args.filter((arg) => arg !== '--release');
  runExpo([`run:${platform}`, ...(release ? RELEASE_OPTIONS[platform] : []), ...expoArgs], env);
});

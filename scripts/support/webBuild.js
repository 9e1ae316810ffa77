const fs = require('node:fs');
const path = require('node:path');
const { ROOT, runExpo } = require('./commands');
const { INSTALL_STAMP } = require('./install');
const { fingerprint, readStamp, writeStamp } = require('./stamps');

const NOT_IN_THE_APP = /^(\..*|.*\.(md|tgz)|android|bench|build|docs|ios|node_modules|scripts|tests)$/;

/** Builds the release web app unless its sources are unchanged, and returns its folder. */
function buildWeb({ standIns = false } = {}) {
  const folder = standIns ? 'build/web-stand-ins' : 'build/web';
  const stamp = `${folder}/.stamp.json`;
  const sources = fingerprint([
    ...fs.readdirSync(ROOT).filter((name) => !NOT_IN_THE_APP.test(name)),
    ...(standIns ? ['tests/standIns'] : []),
    INSTALL_STAMP,
  ]);
  if (readStamp(stamp) !== sources) {
    console.error(`Building the app into ${folder}…`);
    runExpo(['export', '--platform', 'web', '--source-maps', '--output-dir', folder], {
      // Whatever is in Expo's usual public/ folder is also copied into the phone apps.
      EXPO_PUBLIC_FOLDER: 'web',
      SHEAF_WEB_BUILD: standIns ? 'stand-ins' : 'release',
    });
    writeStamp(stamp, sources);
  }
  return path.join(ROOT, folder);
}

module.exports = { buildWeb };

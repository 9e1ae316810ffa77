// Exports the phone bundles, which fails on imports that only the web accepts, and checks their contents.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { ROOT, runExpo } = require('../support/commands');
const { sourcesOf } = require('../support/sourceMaps');
const { buildWeb } = require('../support/webBuild');
const { checkPhoneViews } = require('./phoneViews');

const PHONE_EXPORT = 'build/phones';
const NOT_SHIPPED = /^(tests|bench|scripts)\//;

function sourcesUnder(folder) {
  const sources = fs
    .readdirSync(folder, { recursive: true })
    .filter((file) => /\.(js|hbc)\.map$/.test(file))
    .flatMap((map) => sourcesOf(path.join(folder, map.replace(/\.map$/, ''))));
  assert.ok(
    sources.some((source) => source.startsWith('services/')),
    `The source maps in ${folder} do not list the app's files`,
  );
  return sources;
}

function assertHoldsNone(folder, pattern, what) {
  const found = sourcesUnder(folder).filter((source) => pattern.test(source));
  assert.ok(found.length === 0, `${folder} holds ${what}: ${found.join(', ')}`);
}

async function checkBundles() {
  // Hermes's compiler also rejects syntax that a phone cannot run, but has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  runExpo(['export', ...platforms, ...bytecode, '--source-maps', '--output-dir', PHONE_EXPORT], {
    SHEAF_RELEASE: '1',
  });

  for (const platform of ['ios', 'android']) {
    const folder = path.join(ROOT, PHONE_EXPORT, '_expo/static/js', platform);
    assertHoldsNone(folder, NOT_SHIPPED, 'test code');
    assertHoldsNone(folder, /^services\/.*\.web\.js$/, "the browser's services");
  }
  assertHoldsNone(buildWeb(), NOT_SHIPPED, 'test code');
  await checkPhoneViews(path.join(ROOT, PHONE_EXPORT));
}

module.exports = { checkBundles };

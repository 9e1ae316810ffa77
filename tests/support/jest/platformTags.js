// A phone test runs as iOS. With @android in its name, in that of a `describe` around it or in its file's
// first line, it runs as Android too. With @android-only it runs as Android alone.
const fs = require('node:fs');

const ANDROID = '@android';
const ANDROID_ONLY = '@android-only';

const hasAndroidTests = (file) => fs.readFileSync(file, 'utf8').includes(ANDROID);

const firstLineOf = (file) => fs.readFileSync(file, 'utf8').split('\n')[0];

const hasIosTests = (file) => !firstLineOf(file).includes(ANDROID_ONLY);

const runsOn = (platform, names) =>
  platform === 'android' ? names.includes(ANDROID) : !names.includes(ANDROID_ONLY);

/** Takes the other platform's tests out of a `describe` block, so that they do not count as skipped. */
function keepTestsFor(platform, block, outerNames) {
  block.children = block.children.filter((child) => {
    const names = `${outerNames} ${child.name}`;
    if (!child.children) return runsOn(platform, names);
    keepTestsFor(platform, child, names);
    return child.children.length > 0;
  });
}

module.exports = { firstLineOf, hasAndroidTests, hasIosTests, keepTestsFor };

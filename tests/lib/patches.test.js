import fs from 'node:fs';
import path from 'node:path';
import { expo } from '../../package.json';

const ROOT = path.join(__dirname, '../..');
const read = (file) => fs.readFileSync(path.join(ROOT, file), 'utf8').replaceAll('\r\n', '\n');
const exists = (file) => fs.existsSync(path.join(ROOT, file));

/** `{ file, patched }` for each hunk: the lines as they stand once it is applied. */
function hunksOf(patch) {
  const [, ...diffs] = read(`patches/${patch}`).split(/^diff --git .*\n/m);
  return diffs.flatMap((diff) => {
    const [header, ...hunks] = diff.split(/^@@ .*\n/m);
    const [, file] = header.match(/^\+\+\+ b\/(.+)$/m);
    return hunks.map((hunk) => ({ file, patched: hunk.replace(/^[-\\].*\n|^[+ ]/gm, '').trimEnd() }));
  });
}

const patches = fs.readdirSync(path.join(ROOT, 'patches'));

// An install that skips scripts leaves them out, and nothing else here runs the native code.
test.each(patches)('%s is applied', (patch) => {
  const hunks = hunksOf(patch);
  expect(hunks).not.toEqual([]);
  expect(hunks.filter(({ file, patched }) => !read(file).includes(patched))).toEqual([]);
});

test.each([
  ['ios', 'spm.config.json'],
  ['android', 'local-maven-repo'],
])('%s compiles each patched module that Expo would take precompiled', (platform, signOfPrecompiled) => {
  const patched = patches
    .flatMap(hunksOf)
    .map(({ file }) => file.split('/'))
    .filter(([, name, folder]) => folder === platform && exists(`node_modules/${name}/${signOfPrecompiled}`))
    .map(([, name]) => name);
  expect(new Set(expo.autolinking[platform].buildFromSource)).toEqual(new Set(patched));
});

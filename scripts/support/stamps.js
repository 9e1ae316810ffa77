// A stamp holds what a step's inputs were when it last succeeded, so that it need not run again.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { ROOT } = require('./commands');

/** The files at or under a path of the project, as paths from its root. Missing is fine. */
function filesUnder(entry) {
  const stats = fs.statSync(path.join(ROOT, entry), { throwIfNoEntry: false });
  if (!stats) return [];
  if (!stats.isDirectory()) return [entry];
  return fs.readdirSync(path.join(ROOT, entry)).flatMap((name) => filesUnder(path.join(entry, name)));
}

function fingerprint(entries) {
  const hash = createHash('sha1');
  for (const file of entries.flatMap(filesUnder).sort()) {
    hash.update(file).update(fs.readFileSync(path.join(ROOT, file)));
  }
  return hash.digest('hex');
}

function readStamp(file) {
  const stamp = path.join(ROOT, file);
  return fs.existsSync(stamp) ? JSON.parse(fs.readFileSync(stamp, 'utf8')) : null;
}

function writeStamp(file, value) {
  const stamp = path.join(ROOT, file);
  fs.mkdirSync(path.dirname(stamp), { recursive: true });
  fs.writeFileSync(stamp, JSON.stringify(value));
}

module.exports = { filesUnder, fingerprint, readStamp, writeStamp };

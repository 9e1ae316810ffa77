const fs = require('node:fs');
const path = require('node:path');
const esbuild = require('esbuild');
const { ROOT } = require('../support/commands');
const { fingerprint, readStamp, writeStamp } = require('../support/stamps');
const { buildWeb } = require('../support/webBuild');
const { writeSamples } = require('./samples');

const DEMO_FOLDER = path.join(ROOT, 'build/demo');
const SAMPLES = 'build/demo-samples';

const pageSource = (name) => path.join(__dirname, 'page', name);

/** Draws the samples unless their code is unchanged, and gives the list of them. */
async function drawSamples() {
  const stamp = `${SAMPLES}/.stamp.json`;
  const sources = fingerprint([
    'scripts/demo/samples.js',
    'scripts/demo/drawings.js',
    'scripts/generate/samples',
  ]);
  if (readStamp(stamp)?.sources !== sources) {
    writeStamp(stamp, { sources, samples: await writeSamples(path.join(ROOT, SAMPLES), '/demo/') });
  }
  return readStamp(stamp).samples;
}

/** The build with stand-ins, with the samples and the demo's controls added to its page. Gives its folder. */
async function buildDemo() {
  const samples = await drawSamples();
  fs.rmSync(DEMO_FOLDER, { recursive: true, force: true });
  fs.cpSync(buildWeb({ standIns: true }), DEMO_FOLDER, {
    recursive: true,
    filter: (file) => !file.endsWith('.map'),
  });
  fs.cpSync(path.join(ROOT, SAMPLES), path.join(DEMO_FOLDER, 'demo'), { recursive: true });
  await esbuild.build({
    entryPoints: ['index.js', 'erase.js'].map(pageSource),
    outdir: path.join(DEMO_FOLDER, 'demo'),
    bundle: true,
    loader: { '.html': 'text' },
    define: { SAMPLES: JSON.stringify(samples) },
  });
  for (const name of ['erase.html', 'taken.html'])
    fs.cpSync(pageSource(name), path.join(DEMO_FOLDER, 'demo', name));

  const page = path.join(DEMO_FOLDER, 'index.html');
  const tags = '<link rel="stylesheet" href="/demo/index.css" /><script src="/demo/index.js"></script>';
  fs.writeFileSync(page, fs.readFileSync(page, 'utf8').replace('<body>', `<body>${tags}`));
  return DEMO_FOLDER;
}

module.exports = { DEMO_FOLDER, buildDemo };

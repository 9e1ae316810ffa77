// Copies the gzipped language models to names without .gz, since Android's build tools and many web servers
// unpack or rename files that have it.
const fs = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../../package.json');

const OUTPUT = path.join(__dirname, '../../generated/models');

fs.mkdirSync(OUTPUT, { recursive: true });
for (const name of Object.keys(dependencies).filter((name) => name.startsWith('@tesseract.js-data/'))) {
  const language = path.basename(name);
  const model = require.resolve(`${name}/4.0.0_best_int/${language}.traineddata.gz`);
  fs.copyFileSync(model, path.join(OUTPUT, `${language}.model`));
}

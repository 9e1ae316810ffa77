// Draws the photos that a browser without a camera offers. Only the web build takes files from web/.
const fs = require('node:fs');
const path = require('node:path');
const { main } = require('../support/commands');
const { compileAppModules } = require('../support/modules');

main(async () => {
  compileAppModules();
  const { SAMPLE_FOLDER, SAMPLE_NAMES, samplePhoto } = require('./samples/photos');
  const write = (name, content) => fs.writeFileSync(path.join(SAMPLE_FOLDER, name), content);
  fs.mkdirSync(SAMPLE_FOLDER, { recursive: true });
  for (const [index, name] of SAMPLE_NAMES.entries()) write(name, (await samplePhoto(index)).jpeg);
  write('index.json', JSON.stringify(SAMPLE_NAMES));
});

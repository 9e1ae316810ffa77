// Packs the engine's worker into a JSON file, since a web view on file:// can neither fetch nor import it.
const fs = require('node:fs');
const path = require('node:path');
const { workerScript } = require('./engine/workerScript');

const OUTPUT = path.join(__dirname, '../../generated/engine.json');

fs.mkdirSync(path.dirname(OUTPUT), { recursive: true });
fs.writeFileSync(OUTPUT, JSON.stringify({ worker: workerScript() }));

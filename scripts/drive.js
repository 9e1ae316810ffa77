const fs = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');
const { main } = require('./support/commands');
const { enableAppModules, scriptNames } = require('./support/modules');

// npm runs scripts in the project's root, but paths mean what they meant where the command was typed.
const fromCaller = (file) => path.resolve(process.env.INIT_CWD ?? '', file);
const loadJob = (name) => require(`./drive/${name}.js`);
const usageOf = (name) => `  npm run -s drive -- ${name} ${loadJob(name).usage}`;

function readArguments(name, args) {
  try {
    const options = { out: { type: 'string' }, ...loadJob(name).options };
    const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
    if (!values.out) throw new Error('--out is missing.');
    const missing = positionals.find((file) => !fs.existsSync(fromCaller(file)));
    if (missing) throw new Error(`${missing} does not exist.`);
    return { values, files: positionals.map(fromCaller), out: fromCaller(values.out) };
  } catch (error) {
    throw new Error(`${error.message}\nUsage:\n${usageOf(name)}`);
  }
}

main(async () => {
  enableAppModules();
  const [name, ...args] = process.argv.slice(2);
  const jobs = scriptNames('scripts/drive');
  if (!jobs.includes(name)) throw new Error(`Usage:\n${jobs.map(usageOf).join('\n')}`);

  const input = readArguments(name, args);
  fs.mkdirSync(input.out, { recursive: true });
  await loadJob(name).run({ ...input, fromCaller, report: (result) => console.log(JSON.stringify(result)) });
});

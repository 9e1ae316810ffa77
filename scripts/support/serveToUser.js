// Runs before anything is installed, so it loads packages only afterwards.
const { parseArgs } = require('node:util');
const { installWhatIsMissing } = require('./install');

/** Serves the folder that `build` gives, and opens it in a browser. Reads `--port` and `--no-open`. */
async function serveToUser({ name, command, host, usualPort, build }) {
  const { values } = parseArgs({
    options: { port: { type: 'string', default: usualPort }, 'no-open': { type: 'boolean' } },
  });
  installWhatIsMissing();
  const { serveWeb } = require('./webServer');
  const port = Number(values.port);
  const { origin } = await serveWeb(await build(), port).catch((error) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} is in use. If ${name} is running already, open http://${host}:${port}.\n` +
        `Otherwise choose another port, which has a library of its own: ${command} -- --port ${port + 1}`,
    );
  });
  const address = `http://${host}:${new URL(origin).port}`;
  console.log(`\n${name} is running at ${address} (Ctrl+C stops it)`);
  if (values['no-open']) return;
  const opener = await require('open')(address);
  opener.on('error', () => console.error('No browser could be started. Open that address in one.'));
}

module.exports = { serveToUser };

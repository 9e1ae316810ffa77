const { parseArgs } = require('node:util');
const { main } = require('./support/commands');
const { installWhatIsMissing } = require('./support/install');
const { buildWeb } = require('./support/webBuild');

// A browser keeps storage by address, so the library is found again only on the same port.
const USUAL_PORT = '7432';

main(async () => {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: process.env.PORT ?? USUAL_PORT },
      'no-open': { type: 'boolean' },
    },
  });
  installWhatIsMissing();
  const { serveWeb } = require('./support/webServer');
  const { origin } = await serveWeb(buildWeb(), Number(values.port)).catch((error) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${values.port} is in use. If Sheaf is running already, open http://127.0.0.1:${values.port}.\n` +
        'Otherwise choose another port, which has a library of its own: npm start -- --port 7433',
    );
  });
  console.log(`\nSheaf is running at ${origin} (Ctrl+C stops it)`);
  if (values['no-open']) return;
  const opener = await require('open')(origin);
  opener.on('error', () => console.error('No browser could be started. Open that address in one.'));
});

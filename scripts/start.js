const { main } = require('./support/commands');
const { serveToUser } = require('./support/serveToUser');
const { buildWeb } = require('./support/webBuild');

// A browser keeps storage by address, so the library is found again only on the same port.
const usualPort = process.env.PORT ?? '7432';

main(() =>
  serveToUser({ name: 'Sheaf', command: 'npm start', host: '127.0.0.1', usualPort, build: buildWeb }),
);

const { main } = require('./support/commands');
const { serveToUser } = require('./support/serveToUser');

main(() =>
  serveToUser({
    name: 'Sheaf’s demo',
    command: 'npm run demo',
    // Not the name that `npm start` uses, so that a browser keeps their data apart even on one port.
    host: 'localhost',
    usualPort: '7440',
    build: () => require('./demo/buildDemo').buildDemo(),
  }),
);

const { once } = require('node:events');
const http = require('node:http');
const serveStatic = require('serve-static');

const LOOPBACK = '127.0.0.1';

/** Serves a web build to this computer alone. Port 0 takes a free one. */
async function serveWeb(folder, port = 0) {
  const serveFile = serveStatic(folder);
  const server = http.createServer((request, response) => {
    const refuse = (error) => response.writeHead(error?.status ?? 404).end();
    serveFile(request, response, (error) => {
      if (error || !request.headers.accept?.includes('text/html')) return refuse(error);
      // A screen's address is no file: the app's one page routes it.
      request.url = '/';
      serveFile(request, response, refuse);
    });
  });
  await once(server.listen(port, LOOPBACK), 'listening');
  return {
    origin: `http://${LOOPBACK}:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

module.exports = { serveWeb };

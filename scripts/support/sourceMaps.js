const fs = require('node:fs');

/** The files that a bundle was made from, as paths from the project's root. */
function sourcesOf(bundle) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundle}.map`, 'utf8'));
  return sources.map((source) => source.replaceAll('\\', '/').replace(/^\//, ''));
}

module.exports = { sourcesOf };

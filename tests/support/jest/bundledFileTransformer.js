// For assets whose bytes the app reads.
const FONTS = JSON.stringify(require.resolve('../fonts'));

exports.process = (source, file) => ({
  code: `module.exports = require(${FONTS}).bundledFile(${JSON.stringify(file)});`,
});

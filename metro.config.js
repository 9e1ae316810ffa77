const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const SERVICES = path.join(__dirname, 'services');
const STAND_INS = path.join(__dirname, 'tests', 'standIns');

const config = getDefaultConfig(__dirname);

/** A stand-in that imports its own service gets the real one, so that it can change a part. */
function withStandIn(resolution, importer) {
  if (resolution.type !== 'sourceFile' || path.dirname(resolution.filePath) !== SERVICES) return resolution;
  const standIn = path.join(STAND_INS, path.basename(resolution.filePath).replace('.web.js', '.js'));
  return standIn !== importer && fs.existsSync(standIn) ? { ...resolution, filePath: standIn } : resolution;
}

config.resolver.assetExts.push('wasm', 'model');

// Metro's default is a single worker on two cores.
config.maxWorkers = Math.max(config.maxWorkers, Math.min(os.availableParallelism(), 2));

// Checkouts share Metro's cache, but a phone bundle has the DOM component's absolute path compiled in.
if (!process.env.SHEAF_WEB_BUILD) config.cacheVersion = __dirname;

if (process.env.SHEAF_WEB_BUILD === 'stand-ins') {
  config.resolver.resolveRequest = (context, name, platform) =>
    withStandIn(context.resolveRequest(context, name, platform), context.originModulePath);
}

module.exports = config;

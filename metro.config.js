const fs = require('node:fs');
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

config.resolver.assetExts.push('wasm');

config.resolver.resolveRequest = (context, name, platform) => {
  // pdf-lib's default entry imports a tslib that breaks under Metro; this build has it inlined.
  const request = name === 'pdf-lib' ? 'pdf-lib/dist/pdf-lib.esm.js' : name;
  const resolution = context.resolveRequest(context, request, platform);
  return process.env.SHEAF_STAND_INS === '1' ? withStandIn(resolution, context.originModulePath) : resolution;
};

module.exports = config;

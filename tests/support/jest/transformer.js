// Babel takes most of a first run, so a package gets it only where esbuild would not do, and a file gets
// it once for all of Jest's projects.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const babelJest = require('babel-jest');
const esbuild = require('esbuild');
const { ROOT } = require('../../../scripts/support/commands');

const IS_PACKAGE = /^node_modules\//;
const HAS_FLOW = /@flow\b/;
const FLOW_PACKAGE = /^node_modules\/(@?react-native|@react-native-community)\//;
const HAS_WORKLETS = /['"]worklet['"]|\buse(Animated(Style|Props|Reaction|ScrollHandler)|DerivedValue)\b/;
// Under Jest these run on one thread, and need their callers' worklets compiled but not their own.
const RUNS_WORKLETS = /^node_modules\/react-native-(reanimated|worklets)\//;
const DEPENDS_ON_PLATFORM = /EXPO_OS|use dom/;

const LOADERS = { '.ts': 'ts', '.tsx': 'tsx' };
const COMPILERS = ['esbuild', '@babel/core', 'babel-jest', 'babel-preset-expo', 'react-native-worklets'];

const hashOf = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex');

const SETUP = hashOf(
  fs.readFileSync(__filename),
  fs.readFileSync(path.join(ROOT, 'babel.config.js')),
  ...COMPILERS.map((name) => require(`${name}/package.json`).version),
);

const nameOf = (file) => path.relative(ROOT, file).replaceAll(path.sep, '/');

function needsBabel(source, name) {
  if (!IS_PACKAGE.test(name) || HAS_FLOW.test(source)) return true;
  if (FLOW_PACKAGE.test(name)) return !source.includes('@noflow');
  return HAS_WORKLETS.test(source) && !RUNS_WORKLETS.test(name);
}

/** Jest's own cache is one for each project. */
function remembered(file, compile) {
  if (fs.existsSync(file)) return JSON.parse(fs.readFileSync(file, 'utf8'));
  const { code, map } = compile();
  const draft = `${file}.${process.pid}`;
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(draft, JSON.stringify({ code, map }));
  fs.renameSync(draft, file);
  return { code, map };
}

exports.createTransformer = ({ platform }) => {
  const babel = babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  });

  const getCacheKey = (source, file) =>
    hashOf(SETUP, nameOf(file), source, DEPENDS_ON_PLATFORM.test(source) && platform);

  function process(source, file, options) {
    if (needsBabel(source, nameOf(file))) {
      const cached = path.join(options.config.cacheDirectory, 'sheaf-babel', getCacheKey(source, file));
      return remembered(cached, () => babel.process(source, file, options));
    }
    return esbuild.transformSync(source, {
      sourcefile: file,
      loader: LOADERS[path.extname(file)] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      supported: { 'dynamic-import': false },
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    });
  }

  return { getCacheKey, process };
};

// A file goes through Babel, as for Hermes, if it needs one of its plugins, and else through SWC.
// The cache key is narrower than babel-jest's, so that the platforms share the results.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const once = require('lodash/once');
const babelConfig = require('../../../babel.config.js');
const { packages } = require('../../../package-lock.json');

const digest = (...parts) => createHash('sha1').update(JSON.stringify(parts)).digest('hex');

// The packages that hold SWC, Babel, its presets and their plugins.
const TOOLS = Object.entries(packages)
  .filter(([name]) => /swc|babel|hermes|worklets|reanimated|codegen/.test(name))
  .map(([name, { version }]) => [name, version]);

// All that Expo's preset writes differently for iOS and Android.
const NAMES_PLATFORM = /EXPO_OS|Platform\.(OS|select)/;

const NATIVE_SPEC_OR_MOCK = /codegenNative(Component|Commands)<|jest\s*\.(un)?mock\(/;
const MAY_HOLD_WORKLETS = /worklet|reanimated|gesture-handler/;

// The libraries' own worklets run as plain functions under Jest.
const needsBabel = (source, file) =>
  NATIVE_SPEC_OR_MOCK.test(source) ||
  (!file.includes('node_modules') && MAY_HOLD_WORKLETS.test(source));

const SWC_SETTINGS = fs.readFileSync(require.resolve('./swc.js'), 'utf8');

function toolsFor(caller) {
  const options = { caller: { ...caller, engine: 'hermes' } };
  const babel = once(() => require('babel-jest').createTransformer(options));
  const swc = once(() => require('./swc.js').createTransformer(options));
  return {
    key: digest(options, babelConfig, SWC_SETTINGS, TOOLS, process.version, process.env.NODE_ENV),
    process: (source, file, request) =>
      (needsBabel(source, file) ? babel : swc)().process(source, file, request),
  };
}

/** Jest keeps a cache for each project, so the platforms share their results through this one. */
function shared(file, make) {
  if (!fs.existsSync(file)) {
    const draft = `${file}.${process.pid}`;
    fs.mkdirSync(path.dirname(file), { recursive: true });
    fs.writeFileSync(draft, JSON.stringify(make()));
    fs.renameSync(draft, file);
  }
  return JSON.parse(fs.readFileSync(file, 'utf8'));
}

exports.createTransformer = ({ caller }) => {
  const [own, forBoth] = [toolsFor(caller), toolsFor({ ...caller, platform: 'android' })];
  const choose = (source) => (NAMES_PLATFORM.test(source) ? own : forBoth);
  const getCacheKey = (source, file, { instrument }) =>
    digest(choose(source).key, instrument, file, source);
  return {
    canInstrument: true,
    getCacheKey,
    process: (source, file, request) =>
      shared(
        path.join(request.config.cacheDirectory, 'cordon', getCacheKey(source, file, request)),
        () => choose(source).process(source, file, request),
      ),
  };
};

// babel-jest with a narrower cache key. With its own, React Native is transformed anew for each
// platform and each checkout, which takes a minute every time.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const once = require('lodash/once');
const babelConfig = require('../../../babel.config.js');
const { packages } = require('../../../package-lock.json');

const digest = (...parts) => createHash('sha1').update(JSON.stringify(parts)).digest('hex');

// The packages that hold Babel, its presets and their plugins.
const TOOLS = Object.entries(packages)
  .filter(([name]) => /babel|hermes|worklets|reanimated|codegen/.test(name))
  .map(([name, { version }]) => [name, version]);

// All that Expo's preset writes differently for iOS and Android.
const NAMES_PLATFORM = /EXPO_OS|Platform\.(OS|select)/;

function babelFor(caller) {
  const options = { caller };
  return {
    key: digest(options, babelConfig, TOOLS, process.version, process.env.NODE_ENV),
    load: once(() => require('babel-jest').createTransformer(options)),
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
  const [own, forBoth] = [babelFor(caller), babelFor({ ...caller, platform: 'android' })];
  const choose = (source) => (NAMES_PLATFORM.test(source) ? own : forBoth);
  const getCacheKey = (source, file, { config, instrument }) =>
    digest(choose(source).key, instrument, path.relative(config.rootDir, file), source);
  return {
    canInstrument: true,
    getCacheKey,
    process: (source, file, request) =>
      shared(
        path.join(request.config.cacheDirectory, 'cordon', getCacheKey(source, file, request)),
        () => choose(source).load().process(source, file, request),
      ),
  };
};

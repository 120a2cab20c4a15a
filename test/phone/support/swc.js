// Turns TypeScript, Flow, JSX and ES modules into what Jest can run. For the app and its libraries
// Babel needs minutes, and SWC seconds.
const { transformSync } = require('@swc/core');

const EXPORT = /enumerable: true,\s+get: /g;

function parserFor(source, file) {
  if (/\.tsx?$/.test(file)) return { syntax: 'typescript', tsx: file.endsWith('x') };
  if (!source.includes('@flow')) return { syntax: 'ecmascript', jsx: true };
  return { syntax: 'flow', jsx: true, all: true, enums: true, components: true };
}

exports.createTransformer = ({ caller }) => ({
  process(source, filename) {
    const { code, map } = transformSync(source, {
      filename,
      swcrc: false,
      sourceMaps: true,
      inputSourceMap: false,
      module: { type: 'commonjs', strictMode: false, allowTopLevelThis: true },
      jsc: {
        target: 'es2022',
        parser: parserFor(source, filename),
        transform: {
          useDefineForClassFields: false,
          react: { runtime: 'automatic' },
          optimizer: { simplify: false, globals: { envs: { EXPO_OS: `'${caller.platform}'` } } },
        },
      },
    });
    // Otherwise `jest.spyOn` could not replace an export.
    return { code: code.replace(EXPORT, 'configurable: true, $&'), map };
  },
});

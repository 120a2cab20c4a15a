// Compiles the iOS and Android bundles, and checks that neither holds anything made for development.
import { readdir, readFile } from 'node:fs/promises';
import { Advice, runScript } from '../machine/advice.mjs';
import { startExpo } from '../machine/expo.mjs';
import { inRepo } from '../machine/paths.mjs';
import { SAMPLE_BUILD } from '../machine/sampleBuild.mjs';

const PLATFORMS = ['ios', 'android'];
const NEVER_SHIPPED =
  /^\/?(dev|test|bench|backend)\/|\.test\.js$|node_modules\/(maplibre-gl|pdfjs-dist|react-native-web)\//;
const OUTPUT = inRepo('.cache/bundles');

// Hermes' compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

await runScript(async () => {
  const platforms = PLATFORMS.flatMap((platform) => ['-p', platform]);
  await startExpo(['export', ...platforms, ...bytecode, '--source-maps', '--output-dir', OUTPUT], {
    env: SAMPLE_BUILD,
  }).succeeded();

  for (const platform of PLATFORMS) {
    const folder = `${OUTPUT}/_expo/static/js/${platform}`;
    const map = (await readdir(folder)).find((file) => file.endsWith('.map'));
    const { sources } = JSON.parse(await readFile(`${folder}/${map}`, 'utf8'));
    const strays = sources.filter((source) => NEVER_SHIPPED.test(source));
    if (strays.length) throw new Advice(`The ${platform} bundle holds ${strays.join(', ')}.`);
    if (!sources.some((source) => /^\/?src\/device\//.test(source)))
      throw new Advice(`The ${platform} bundle lacks the phone's adapters.`);
    console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
  }
});

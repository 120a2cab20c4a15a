import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import difference from 'lodash/difference.js';
import uniq from 'lodash/uniq.js';
import { startExpo } from '../../dev/machine/expo.mjs';
import { inRepo } from '../../dev/machine/paths.mjs';
import { SAMPLE_BUILD } from '../../dev/machine/sampleBuild.mjs';

const copy = await mkdtemp(path.join(tmpdir(), 'cordon-native-'));
const generated = (file) => readFileSync(path.join(copy, file), 'utf8');
const prebuild = (env) =>
  startExpo(['prebuild', '--no-install'], { cwd: copy, env: { CI: '1', ...SAMPLE_BUILD, ...env } });

before(async () => {
  for (const name of ['package.json', 'app.config.js', 'index.js', 'plugins', 'assets']) {
    await cp(inRepo(name), path.join(copy, name), { recursive: true });
  }
  await symlink(inRepo('node_modules'), path.join(copy, 'node_modules'), 'junction');
  await prebuild().succeeded();
});
after(() => rm(copy, { recursive: true }));

const permissionTags = (manifest) =>
  manifest.replace(/<!--.*?-->/gs, '').match(/<uses-permission[^>]*>/g) ?? [];
const nameOf = (tag) => tag.match(/android:name="[\w.]*?(\w+)"/)[1];

/** Gradle merges each library's manifest into the app's. */
function libraryManifests() {
  const inScope = (name) =>
    name.startsWith('@')
      ? readdirSync(inRepo('node_modules', name)).map((inner) => `${name}/${inner}`)
      : name;
  return readdirSync(inRepo('node_modules'))
    .flatMap(inScope)
    .map((name) => inRepo('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((file) => readFileSync(file, 'utf8'));
}

test('Android asks only for what Cordon uses, and is not backed up', () => {
  const manifest = generated('android/app/src/main/AndroidManifest.xml');
  const tags = [manifest, ...libraryManifests()].flatMap(permissionTags);
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  assert.deepEqual(difference(uniq(tags.map(nameOf)), removed).sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECEIVE_BOOT_COMPLETED',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.match(generated('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=256$/m);
});

test("Android trusts an installed certificate authority, for the server's host alone", () => {
  assert.match(
    generated('android/app/src/main/AndroidManifest.xml'),
    /android:networkSecurityConfig="@xml\/network_security"/,
  );
  const rulesOf = (variant) => generated(`android/app/src/${variant}/res/xml/network_security.xml`);
  const [elsewhere, ofServer] = rulesOf('main').split('<domain-config');
  assert.doesNotMatch(elsewhere, /"user"|"true"/);
  assert.ok(ofServer.includes(`"false">${new URL(SAMPLE_BUILD.BACKEND_URL).hostname}</domain>`));
  assert.deepEqual(ofServer.match(/(?<=src=")\w+/g), ['system', 'user']);
  assert.match(rulesOf('debug'), /<base-config cleartextTrafficPermitted="true"/);
});

test('iOS explains each thing that it asks for, and asks for nothing more', () => {
  const plist = generated('ios/Cordon/Info.plist');
  const uses = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(\w+)/g)];
  assert.deepEqual(uses.map(([, use, firstWord]) => `${use}: ${firstWord}`).sort(), [
    'FaceID: Cordon',
    'LocalNetwork: Cordon',
    'LocationWhenInUse: Cordon',
    'Motion: Cordon',
  ]);
  const [, modes] = plist.match(/<key>UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/s);
  assert.deepEqual(modes.match(/\w+(?=<\/string>)/g).sort(), ['audio', 'location']);
  assert.match(plist, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
});

test('iOS starts through a scene, without which a build from Xcode 27 cannot launch', () => {
  assert.match(
    generated('ios/Cordon/Info.plist'),
    /<key>UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</,
  );
  const delegate = generated('ios/Cordon/AppDelegate.swift');
  assert.match(delegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(delegate, /UIWindow\(frame:|startReactNative/);
});

test('neither platform is set to call an outside service', () => {
  const files = [
    'android/app/src/main/AndroidManifest.xml',
    'android/app/src/main/res/values/strings.xml',
    'ios/Cordon/Info.plist',
    'ios/Cordon/Supporting/Expo.plist',
  ];
  const all = files.map(generated).join('\n');
  assert.equal(all.replace(/xmlns:\w+="[^"]*"|<!DOCTYPE[^>]*>/g, '').match(/https?:\/\/\S+/), null);
  assert.match(all, /updates\.ENABLED" android:value="false"/);
  assert.match(all, /<key>EXUpdatesEnabled<\/key>\s*<false\/>/);
});

test('a build refuses to start without a Mapbox token, or with an http: server', async () => {
  await assert.rejects(prebuild({ MAPBOX_TOKEN: '' }).succeeded(), /Set MAPBOX_TOKEN/);
  await assert.rejects(
    prebuild({ BACKEND_URL: 'http://cordon.example' }).succeeded(),
    /Set BACKEND_URL/,
  );
});

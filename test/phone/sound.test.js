import { Platform, Vibration } from 'react-native';
import { brightness, haptics } from '../../src/device/feedback.js';
import { sound, speech } from '../../src/device/sound.js';
import { loudspeaker, screen } from '../doubles/sound.js';

jest.mock('expo-audio', () => require('../doubles/sound.js').expoAudio);
jest.mock('react-native-volume-manager', () => require('../doubles/sound.js').loadVolumeManager());
jest.mock('expo-speech', () => require('../doubles/sound.js').expoSpeech);
jest.mock('expo-brightness', () => require('../doubles/sound.js').expoBrightness);
jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: {},
  impactAsync: () => Promise.reject(new Error('No motor')),
}));

const settle = () => new Promise((resolve) => setTimeout(resolve));
const playing = () => loudspeaker.players.filter((player) => player.playing);
let vibrating = false;

beforeEach(() => {
  jest.spyOn(Vibration, 'vibrate').mockImplementation((_, repeat) => void (vibrating = repeat));
  jest.spyOn(Vibration, 'cancel').mockImplementation(() => void (vibrating = false));
});

test('after a spoken direction, other apps are as loud as before', async () => {
  speech.say('Turn right', 'en');
  await settle();
  expect(loudspeaker).toMatchObject({ othersQuiet: false, othersStopped: false });
});

test('an alarm replaces a drill and repeats past the silent switch, also without a motor', async () => {
  haptics.tap();
  sound.ring('drill');
  await settle();
  sound.ring('alarm');
  await settle();
  expect(playing()).toMatchObject([{ loop: true, currentTime: 0 }]);
  expect([loudspeaker.mode.playsInSilentMode, vibrating]).toEqual([true, true]);
  sound.stop();
  expect([playing(), vibrating, loudspeaker.othersQuiet]).toEqual([[], false, false]);
});

test.each([
  ['at zero is raised, and put back', { before: 0, after: 0 }],
  ['that is loud enough stays', { before: 1, after: 1 }],
  ['that the user sets meanwhile stays', { before: 0, meanwhile: 0.4, after: 0.4 }],
])('for an alarm, a media volume %s', async (_title, { before, meanwhile, after }) => {
  loudspeaker.volume = before;
  for (const kind of ['drill', 'alarm']) {
    sound.ring(kind);
    await settle();
    expect(loudspeaker.volume).toBeCloseTo(Math.max(before, 0.8));
  }
  loudspeaker.volume = meanwhile ?? loudspeaker.volume;
  sound.stop();
  await settle();
  expect(loudspeaker.volume).toBe(after);
});

test('a second alarm is heard, though the first was turned down', async () => {
  loudspeaker.volume = 0.4;
  sound.ring('alarm');
  await settle();
  loudspeaker.volume = 0;
  sound.ring('alarm');
  await settle();
  expect(loudspeaker.volume).toBeCloseTo(0.8);
  sound.stop();
  await settle();
});

test('an alarm that is answered before its sound has begun stays silent', async () => {
  loudspeaker.volume = 0;
  sound.ring('alarm');
  sound.stop();
  await settle();
  expect([playing(), vibrating, loudspeaker.volume]).toEqual([[], false, 0]);
});

test('the brightness comes back, also if the screen is woken while it dims', async () => {
  const restored = Platform.select({ ios: 0.8, android: null });
  const undim = brightness.dim();
  await settle();
  expect(screen.own).toBeLessThan(0.1);
  undim();
  await settle();
  expect(screen.own).toBe(restored);
  brightness.dim()();
  await settle();
  expect(screen.own).toBe(restored);
});

if (Platform.OS === 'android') {
  test('the screen dims, though its adaptive brightness cannot be read', async () => {
    screen.unreadable = true;
    const undim = brightness.dim();
    await settle();
    expect(screen.own).toBe(0.05);
    undim();
    await settle();
    expect(screen.own).toBeNull();
  });
}

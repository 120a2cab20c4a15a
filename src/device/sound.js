import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import memoize from 'lodash/memoize.js';
import noop from 'lodash/noop.js';
import once from 'lodash/once.js';
import pLimit from 'p-limit';
import { Vibration } from 'react-native';
import { optional } from './feedback.js';

const SOUNDS = {
  alarm: require('../../assets/alarm.wav'),
  drill: require('../../assets/drill.wav'),
};
const ALARM_VIBRATION_MS = [0, 800, 200, 800, 200, 800, 3200];
const LEAST_ALARM_VOLUME = 0.8;
// Less than one press of a volume button.
const SAME_VOLUME = 0.02;

// Alarms and directions are heard past the iPhone's silent switch, behind other apps and over the radio.
const setMode = () =>
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  }).catch(noop);

// On iOS, loading this library starts the audio session in a mode of its own. At import time that
// would stop what other apps play.
const volumeManager = () => require('react-native-volume-manager').VolumeManager;

/** Runs at the start, since iOS tells the volume only a moment after the library has loaded. */
export const prepareSound = once(async () => {
  await setMode();
  await volumeManager().setActive(false, false).catch(noop);
  await setMode();
});

const inOrder = pLimit(1);
const volumeNow = async () => (await volumeManager().getVolume()).volume;
let raised = null;

// Both systems play an app's sound at the media volume, which may stand at zero.
async function raiseVolume() {
  const from = await volumeNow();
  if (from >= LEAST_ALARM_VOLUME) return;
  await volumeManager().setVolume(LEAST_ALARM_VOLUME);
  raised = { from, ...raised, to: await volumeNow() };
}

/** A volume that the user has set meanwhile stays. */
async function restoreVolume() {
  if (!raised) return;
  const { from, to } = raised;
  raised = null;
  if (Math.abs((await volumeNow()) - to) < SAME_VOLUME) await volumeManager().setVolume(from);
}

// The system repeats sound and vibration, since Android runs no timer behind another app.
const playerOf = memoize((kind) => Object.assign(createAudioPlayer(SOUNDS[kind]), { loop: true }));
let ringing = null;

export const sound = {
  /** Plays the 'alarm' or 'drill' sound from its start, loudly and with vibration, until `stop`. */
  ring: optional(async (kind) => {
    const player = playerOf(kind);
    if (!ringing) Vibration.vibrate(ALARM_VIBRATION_MS, true);
    else if (ringing !== player) ringing.pause();
    ringing = player;
    await inOrder(() => prepareSound().then(raiseVolume)).catch(noop);
    await player.seekTo(0);
    if (ringing === player) player.play();
  }),
  stop: optional(async () => {
    const player = ringing;
    ringing = null;
    Vibration.cancel();
    player?.pause();
    await inOrder(restoreVolume);
  }),
};

export const speech = {
  say: optional(async (text, language) => {
    await prepareSound();
    // In the app's own audio session, iOS would leave other apps quiet after the last word.
    Speech.speak(text, { language, useApplicationAudioSession: false });
  }),
  stop: optional(() => Speech.stop()),
};

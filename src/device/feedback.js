import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Brightness from 'expo-brightness';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Speech from 'expo-speech';
import memoize from 'lodash/memoize.js';
import noop from 'lodash/noop.js';
import once from 'lodash/once.js';
import uniqueId from 'lodash/uniqueId.js';
import { Platform, Vibration } from 'react-native';

const SOUNDS = {
  alarm: require('../../assets/alarm.wav'),
  drill: require('../../assets/drill.wav'),
};
const ALARM_VIBRATION_MS = [0, 800, 200, 800, 200, 800, 3200];
const DIMMED = 0.05;

/** A tablet without a motor or a voice must not fail the action that it accompanies. */
const optional =
  (work) =>
  (...args) =>
    void work(...args).catch(noop);

// Alarms and directions are heard past the iPhone's silent switch, behind other apps and over the radio.
const audible = once(() =>
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  }).catch(noop),
);
// The system repeats sound and vibration, since Android runs no timer behind another app.
const playerOf = memoize((kind) => Object.assign(createAudioPlayer(SOUNDS[kind]), { loop: true }));
let ringing = null;

export const haptics = {
  tap: optional(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  success: optional(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  warning: optional(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
};

export const speech = {
  say: optional(async (text, language) => {
    await audible();
    // In the app's own audio session, iOS would leave other apps quiet after the last word.
    Speech.speak(text, { language, useApplicationAudioSession: false });
  }),
  stop: optional(() => Speech.stop()),
};

export const sound = {
  /** Plays the 'alarm' or 'drill' sound from its start, with vibration, until `stop`. */
  ring: optional(async (kind) => {
    const player = playerOf(kind);
    if (!ringing) Vibration.vibrate(ALARM_VIBRATION_MS, true);
    else if (ringing !== player) ringing.pause();
    ringing = player;
    await audible();
    await player.seekTo(0);
    if (ringing === player) player.play();
  }),
  stop: optional(async () => {
    const player = ringing;
    ringing = null;
    Vibration.cancel();
    player?.pause();
  }),
};

export const brightness = {
  /** Dims the screen until the returned function is called. */
  dim() {
    const before = Brightness.getBrightnessAsync();
    const dimmed = before
      // Under adaptive brightness, Android reads a setting that a device may lack.
      .catch(() => DIMMED)
      .then((level) => Brightness.setBrightnessAsync(Math.min(level, DIMMED)))
      .catch(noop);
    return optional(async () => {
      await dimmed;
      // Android's window follows the system again, its automatic brightness included.
      if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
      else await Brightness.setBrightnessAsync(await before);
    });
  },
};

export const keepAwake = {
  hold() {
    const tag = uniqueId('hold');
    const held = activateKeepAwakeAsync(tag).catch(noop);
    return optional(() => held.then(() => deactivateKeepAwake(tag)));
  },
};

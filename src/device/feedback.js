import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Speech from 'expo-speech';
import noop from 'lodash/noop.js';
import once from 'lodash/once.js';
import uniqueId from 'lodash/uniqueId.js';
import { Vibration } from 'react-native';

const ALARM_VIBRATION_MS = [0, 800, 200, 800, 200, 800];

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
const alarmPlayer = once(() => createAudioPlayer(require('../../assets/alarm.wav')));

export const haptics = {
  tap: optional(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  success: optional(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  warning: optional(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
};

export const speech = {
  say: optional(async (text, language) => {
    await audible();
    Speech.speak(text, { language });
  }),
  stop: optional(() => Speech.stop()),
};

export const sound = {
  alarm: optional(async () => {
    Vibration.vibrate(ALARM_VIBRATION_MS);
    await audible();
    await alarmPlayer().seekTo(0);
    alarmPlayer().play();
  }),
};

export const keepAwake = {
  hold() {
    const tag = uniqueId('hold');
    const held = activateKeepAwakeAsync(tag).catch(noop);
    return optional(() => held.then(() => deactivateKeepAwake(tag)));
  },
};

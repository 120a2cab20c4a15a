import * as Brightness from 'expo-brightness';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import noop from 'lodash/noop.js';
import uniqueId from 'lodash/uniqueId.js';
import { Platform } from 'react-native';

const DIMMED = 0.05;

/** A tablet without a motor or a voice must not fail the action that it accompanies. */
export const optional =
  (work) =>
  (...args) =>
    void work(...args).catch(noop);

export const haptics = {
  tap: optional(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  success: optional(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  warning: optional(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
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

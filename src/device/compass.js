import { watchHeadingAsync } from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { createHeadingFilter } from '../../domain/heading.js';
import { normalizeDeg } from '../../domain/geo.js';
import { stopperOf } from './location.js';

const SAMPLE_MS = 150;

// At rest Android's accelerometer points up, and iOS's down.
const UP = Platform.select({ ios: -1, default: 1 });

let declinationDeg = 0;

function noteDeclination({ trueHeading, magHeading }) {
  // Exactly -1 means "no position". Android gives other negatives under western declination.
  if (trueHeading !== -1) declinationDeg = trueHeading - magHeading;
}

export const compass = {
  watch(onHeading) {
    const filter = createHeadingFilter();
    Accelerometer.setUpdateInterval(SAMPLE_MS);
    Magnetometer.setUpdateInterval(SAMPLE_MS);
    const tilts = Accelerometer.addListener(({ x, y, z }) => filter.tilt([UP * x, UP * y, UP * z]));
    const fields = Magnetometer.addListener(({ x, y, z }) => {
      const magnetic = filter.heading([x, y, z]);
      if (magnetic !== null) onHeading(normalizeDeg(magnetic + declinationDeg));
    });
    const stopDeclination = stopperOf(watchHeadingAsync(noteDeclination));
    return () => {
      tilts.remove();
      fields.remove();
      stopDeclination();
    };
  },
};

import { oppositeDeg } from '../../../domain/geo.js';

const courseOf = (degrees, format) => `${format.compass(degrees)} ${Math.round(degrees) % 360}°`;

/** "from W 270°, toward E 90°": always both, since either alone gets mistaken for the other. */
export const windCourse = (fromDeg, { t, format }) =>
  t('weather.course', {
    from: courseOf(fromDeg, format),
    toward: courseOf(oppositeDeg(fromDeg), format),
  });

/** Each is null where the source gave no value. */
export function weatherWords(
  { tempC, windSpeedMs, precipMm, precipPeriodS, cloudPercent },
  { t, format },
) {
  const known = (value, word) => (value == null ? null : word(value));
  return {
    wind: known(windSpeedMs, format.windSpeed),
    temperature: known(tempC, format.temperature),
    rain: known(precipMm, (mm) =>
      mm ? `${format.rain((mm * 3600) / precipPeriodS)}/h` : t('weather.dry'),
    ),
    cloud: known(cloudPercent, (percent) => `${format.number(percent)} %`),
  };
}

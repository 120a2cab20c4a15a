const INTERVAL_S = 900;

/** A westerly breeze that wanders a little, in the format of Open-Meteo's `/v1/forecast`. */
export function currentWeather(query, now) {
  const time = Math.floor(now / 1000 / INTERVAL_S) * INTERVAL_S;
  const wave = (hours) => Math.sin((2 * Math.PI * time) / (hours * 3600));
  const rounded = (value) => Number(value.toFixed(1));
  return {
    latitude: Number(query.get('latitude')),
    longitude: Number(query.get('longitude')),
    utc_offset_seconds: 0,
    current_units: {
      time: 'unixtime',
      interval: 'seconds',
      temperature_2m: '°C',
      wind_speed_10m: 'm/s',
      wind_direction_10m: '°',
      precipitation: 'mm',
      cloud_cover: '%',
    },
    current: {
      time,
      interval: INTERVAL_S,
      temperature_2m: rounded(12 + 4 * wave(24)),
      wind_speed_10m: rounded(4.2 + 0.7 * wave(5)),
      wind_direction_10m: Math.round(270 + 8 * wave(7)),
      precipitation: rounded(0.2 + 0.1 * wave(3)),
      cloud_cover: Math.round(75 + 15 * wave(9)),
    },
  };
}

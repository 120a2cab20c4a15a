import { getPosition } from 'suncalc';

// Half-way through civil twilight, when headlights go on.
const DARK_BELOW_DEG = -3;

export const isDark = (nowMs, { lat, lon }) =>
  getPosition(new Date(nowMs), lat, lon).altitude < DARK_BELOW_DEG;

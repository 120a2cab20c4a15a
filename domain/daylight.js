import { getPosition } from 'suncalc';

// Half-way through civil twilight, when headlights go on.
const DARK_BELOW_DEG = -3;

// The sun sets when its upper edge, a quarter of a degree above its middle, seems to touch the horizon.
const SET_BELOW_DEG = -0.27;

export const sunHeightDeg = (nowMs, { lat, lon }) =>
  getPosition(new Date(nowMs), lat, lon).altitude;

export const isDark = (nowMs, point) => sunHeightDeg(nowMs, point) < DARK_BELOW_DEG;

export const isAfterSunset = (nowMs, point) => sunHeightDeg(nowMs, point) < SET_BELOW_DEG;

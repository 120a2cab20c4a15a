import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { probe } from '../probe.js';

export const AMPLE_BYTES = 64e9;

/** The state of the pretend phone, which the panel and browser tests set. */
export const switches = createStore(
  persist(
    () => ({
      airplane: false,
      signal: 'good',
      location: 'granted',
      position: null,
      biometrics: 'ok',
      freeBytes: AMPLE_BYTES,
      clockOffsetMs: 0,
    }),
    { name: 'cordon-dev-switches', version: 1 },
  ),
);

export const isOffline = () => switches.getState().airplane || !navigator.onLine;

export const standAt = (point) =>
  switches.setState({ position: { ...point, headingDeg: null, speedMs: 0 } });

probe.switches = switches;

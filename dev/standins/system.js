import { Asset } from 'expo-asset';
import mapValues from 'lodash/mapValues.js';
import once from 'lodash/once.js';
import { switches } from '../panel/switches.js';
import { probe } from '../probe.js';
import { files } from './files.js';

const SOUNDS = {
  alarm: Asset.fromModule(require('../../assets/alarm.wav')),
  drill: Asset.fromModule(require('../../assets/drill.wav')),
};

export const clock = { now: () => Date.now() + switches.getState().clockOffsetMs };

export const ids = { next: () => crypto.randomUUID() };

export const haptics = {
  tap: () => void probe.haptics.push('tap'),
  success: () => void probe.haptics.push('success'),
  warning: () => void probe.haptics.push('warning'),
};

export const speech = {
  say(text, language) {
    probe.spoken.push({ text, language });
    // Some of a browser's voices send the text to its maker.
    const voice = speechSynthesis
      .getVoices()
      .find(({ localService, lang }) => localService && lang.startsWith(language));
    if (voice) speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { voice }));
  },
  stop: () => speechSynthesis.cancel(),
};

const players = mapValues(SOUNDS, ({ uri }) => Object.assign(new Audio(uri), { loop: true }));

export const sound = {
  ring(kind) {
    sound.stop();
    probe.alarms += 1;
    probe.ringing = kind;
    players[kind].currentTime = 0;
    // A browser refuses to play before the first click.
    players[kind].play().catch(() => {});
  },
  stop() {
    players[probe.ringing]?.pause();
    probe.ringing = null;
  },
};

export const brightness = {
  dim() {
    const { style } = document.documentElement;
    style.filter = 'brightness(0.6)';
    return () => void (style.filter = '');
  },
};

export const keepAwake = {
  hold() {
    probe.awake += 1;
    return once(() => void (probe.awake -= 1));
  },
};

export const sharing = {
  async share(path, { mime, title }) {
    probe.shared.push({ path, mime, title, sizeBytes: await files.size(path) });
    const link = { href: await files.uri(path), download: path.split('/').at(-1) };
    Object.assign(document.createElement('a'), link).click();
  },
};

export const clipboard = { copy: (text) => navigator.clipboard.writeText(text) };

/** The preview is a tablet without a phone app. */
export const dialer = {
  async dial(digits) {
    probe.dialled = digits;
    throw new Error('The preview makes no calls');
  },
};

export const appState = {
  subscribe(onChange) {
    const report = () => onChange(!document.hidden);
    document.addEventListener('visibilitychange', report);
    return () => document.removeEventListener('visibilitychange', report);
  },
};

const backHandlers = new Set();

/** The Escape key stands in for Android's back button. */
export const backButton = {
  subscribe(handle) {
    backHandlers.add(handle);
    return () => void backHandlers.delete(handle);
  },
};

probe.pressBack = () => [...backHandlers].reverse().some((handle) => handle());
window.addEventListener('keydown', ({ key }) => key === 'Escape' && probe.pressBack(), true);

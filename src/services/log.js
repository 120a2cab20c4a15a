import upperFirst from 'lodash/upperFirst.js';
import { coalesce } from './pacing.js';
import { shareAsFile } from './storage/scratch.js';
import { createValues } from './storage/values.js';

const NO_FAULTS = ['cancelled', 'offline'];
const MOST_LINES = 300;
const MOST_CHARACTERS = 300;

/** The app's last events. They stay on the device unless the user shares them. */
export function createLog(device) {
  const values = createValues({ storage: device.storage });
  let lines = [];
  // A log that cannot be stored has nowhere to say so.
  const store = coalesce(() => values.set('log', lines).catch(() => {}));

  function add(level, text) {
    const message = upperFirst(text.slice(0, MOST_CHARACTERS));
    const repeated = lines[0]?.message === message;
    const line = {
      at: device.clock.now(),
      level,
      message,
      times: repeated ? lines[0].times + 1 : 1,
    };
    lines = [line, ...lines.slice(repeated ? 1 : 0)].slice(0, MOST_LINES);
    store();
  }

  return {
    info: (message) => add('info', message),
    error(message, error) {
      if (NO_FAULTS.includes(error?.code)) return;
      add('error', [...new Set([message, error?.code, error?.message])].filter(Boolean).join(': '));
    },
    /** Newest first. */
    lines: () => lines,
    async load() {
      lines = await values.get('log');
    },
    clear() {
      lines = [];
      return store();
    },
  };
}

export function shareLog(device, lines, title) {
  const rows = lines.map(({ at, level, message, times }) =>
    [new Date(at).toISOString(), level, times, message].join('\t'),
  );
  const text = [`Cordon ${device.config.version}`, ...rows, ''].join('\n');
  return shareAsFile(device, 'cordon-log.txt', text, { mime: 'text/plain', title });
}

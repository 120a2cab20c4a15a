import mapValues from 'lodash/mapValues.js';
import { refuseIfAborted } from '../lifetime.js';

const WRITES = {
  files: ['write', 'append', 'move', 'remove'],
  storage: ['setItem', 'removeItem', 'multiSet', 'multiRemove'],
  secrets: ['set', 'remove'],
};

/**
 * The device, refusing all writes once `signal` aborts. `writesEnded()` waits for those under way,
 * so that none reaches the disk after a wipe.
 */
export function closableDevice(device, signal) {
  const underWay = new Set();
  async function guard(write) {
    refuseIfAborted(signal);
    const writing = write();
    underWay.add(writing);
    try {
      return await writing;
    } finally {
      underWay.delete(writing);
    }
  }
  const parts = mapValues(WRITES, (writes, part) =>
    mapValues(device[part], (member, name) => {
      if (typeof member !== 'function') return member;
      const call = (...args) => device[part][name](...args);
      return writes.includes(name) ? (...args) => guard(() => call(...args)) : call;
    }),
  );
  return { device: { ...device, ...parts }, writesEnded: () => Promise.allSettled([...underWay]) };
}

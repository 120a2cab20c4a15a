import mapValues from 'lodash/mapValues.js';
import { refuseIfAborted } from '../lifetime.js';

const READS = {
  files: ['size', 'list', 'read', 'readText', 'usedBytes', 'freeBytes', 'uri', 'hash'],
  storage: ['getItem', 'getAllKeys', 'multiGet'],
  secrets: ['get'],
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
  const parts = mapValues(READS, (reads, part) =>
    mapValues(device[part], (member, name) => {
      if (typeof member !== 'function') return member;
      const call = (...args) => device[part][name](...args);
      return reads.includes(name) ? call : (...args) => guard(() => call(...args));
    }),
  );
  // It stays the same object, since its size is corrected once it has been read.
  function guarded(picked) {
    const { moveTo } = picked;
    return Object.assign(picked, { moveTo: (path) => guard(() => moveTo(path)) });
  }
  const pick = async (options) => (await device.picker.pick(options)).map(guarded);
  return {
    device: { ...device, ...parts, picker: { ...device.picker, pick } },
    writesEnded: () => Promise.allSettled([...underWay]),
  };
}

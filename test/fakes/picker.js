import { Buffer } from 'node:buffer';
import { sliceOf } from './files.js';

export function createFakePicker(files) {
  let offered = [];
  const discarded = [];
  const toPicked = ({ name, content, sizeBytes }) => {
    const bytes = Buffer.from(content);
    return {
      name,
      sizeBytes: sizeBytes ?? bytes.length,
      read: async (range) => sliceOf(bytes, range),
      moveTo: (path) => files.write(path, bytes),
      discard: async () => void discarded.push(name),
    };
  };
  let folder = null;
  return {
    discarded,
    /** Sets the folder that the user picks, as `{ path: content }`. With an `address` it can be reopened. */
    offerFolder(name, contents, address) {
      const inFolder = ([path, content]) => ({ ...toPicked({ content }), path });
      folder = { name, address, files: Object.entries(contents).map(inFolder) };
    },
    pickFolder: async () => folder,
    reopenFolder: async (address) => (folder?.address === address ? folder : null),
    /** Sets what the user picks next: `{ name, content, sizeBytes? }` for each file. */
    offer(...picks) {
      offered = picks;
    },
    async pick({ multiple } = {}) {
      const picks = offered.splice(0);
      return (multiple ? picks : picks.slice(0, 1)).map(toPicked);
    },
  };
}

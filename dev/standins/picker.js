import { bytesOf, files } from './files.js';

const toPicked = (file) => ({
  name: file.name,
  sizeBytes: file.size,
  read: (range) => bytesOf(file, range),
  // A copy, since a browser's File only points at the original.
  moveTo: async (path) => files.write(path, await bytesOf(file)),
  discard: async () => {},
});

export const picker = {
  pick: ({ multiple = false } = {}) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      const finish = () => {
        input.remove();
        resolve([...input.files].map(toPicked));
      };
      Object.assign(input, {
        type: 'file',
        multiple,
        hidden: true,
        onchange: finish,
        oncancel: finish,
      });
      document.body.append(input);
      input.click();
    }),
};

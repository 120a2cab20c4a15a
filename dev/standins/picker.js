import { bytesOf, files } from './files.js';

const toPicked = (file) => ({
  name: file.name,
  sizeBytes: file.size,
  read: (range) => bytesOf(file, range),
  // A copy, since a browser's File only points at the original.
  moveTo: async (path) => files.write(path, await bytesOf(file)),
  discard: async () => {},
});

const choose = (options) =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    const finish = () => {
      input.remove();
      resolve([...input.files]);
    };
    Object.assign(
      input,
      { type: 'file', hidden: true, onchange: finish, oncancel: finish },
      options,
    );
    document.body.append(input);
    input.click();
  });

export const picker = {
  pick: async ({ multiple = false } = {}) => (await choose({ multiple })).map(toPicked),
  async pickFolder() {
    const chosen = await choose({ webkitdirectory: true });
    if (chosen.length === 0) return null;
    const [name] = chosen[0].webkitRelativePath.split('/');
    const inFolder = (file) => ({
      path: file.webkitRelativePath.slice(name.length + 1),
      sizeBytes: file.size,
      read: (range) => bytesOf(file, range),
    });
    return { name, files: chosen.map(inFolder) };
  },
  // As on iOS, leave to read a folder ends with the app.
  reopenFolder: async () => null,
};

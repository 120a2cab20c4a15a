// The list readers' libraries, with no more than a phone's engine has.
const { TextDecoder: PhoneTextDecoder } = require('expo/src/winter/TextDecoder');

const ABSENT = ['DOMParser', 'Worker', 'WebAssembly', 'DecompressionStream', 'ReadableStream'];

// Jest would take Node's build. This is the one that Metro bundles.
jest.mock('fflate', () => jest.requireActual('fflate/browser'));

const { oneHydrantAs, xlsxOf } = require('../fakes/listFiles.js');

async function readOnPhone(bytes) {
  const phone = {
    ...Object.fromEntries([...ABSENT, 'Buffer'].map((name) => [name, undefined])),
    Blob: class {},
    TextDecoder: PhoneTextDecoder,
    HermesInternal: {},
  };
  const before = Object.getOwnPropertyDescriptors(globalThis);
  for (const [name, value] of Object.entries(phone))
    Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
  try {
    return await require('../../domain/lists/formats/index.js').readSheets(bytes);
  } finally {
    for (const name of Object.keys(phone))
      Object.defineProperty(globalThis, name, before[name] ?? { value: undefined });
  }
}

test("the phone's own decoder knows no code page", () => {
  expect(() => new PhoneTextDecoder('windows-1252')).toThrow();
});

test.each(Object.keys(oneHydrantAs))('%s is read, with its umlauts', async (format) => {
  const sheets = await readOnPhone(oneHydrantAs[format]());
  expect(JSON.stringify(sheets)).toContain('"Überflur"');
});

test('a sheet of more than 512 kB needs no Worker', async () => {
  const rows = Array.from({ length: 600 }, (_, at) => [at, 'x'.repeat(1000)]);
  const [{ cells }] = await readOnPhone(xlsxOf({ Long: rows }));
  expect(cells).toHaveLength(600);
});

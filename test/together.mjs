// Runs the test files in TEST_FILES one after the other in this process, each as a suite. They
// then load their modules once between them, and share a backend with its threads and readers.
import { describe, test } from 'node:test';
import { withAllFiles } from './support/afterAllFiles.mjs';

// Node 22 would pass a suite that fails with no failed test in it.
const failToLoad = (error) => void test('loads', () => Promise.reject(error));

await withAllFiles(async () => {
  for (const file of JSON.parse(process.env.TEST_FILES))
    await describe(file, () => import(`../${file}`).catch(failToLoad));
});

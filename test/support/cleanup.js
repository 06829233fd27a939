import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const cleanups = [];

/** Runs `cleanup` after the current test. Later registrations run first. */
export function registerCleanup(cleanup) {
  cleanups.push(cleanup);
}

export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'ribbonleaf_'));
  registerCleanup(() => fs.rmSync(directory, {recursive: true, force: true}));
  return directory;
}

afterEach(async () => {
  while (cleanups.length > 0) {
    await cleanups.pop()();
  }
});

import * as nativeFiles from '@dr.pogodin/react-native-fs';
import {files} from '../../src/platform/files';

jest.mock('@dr.pogodin/react-native-fs', () => {
  const paths = new Set();
  const createFile = async (source, target) => {
    if (paths.has(target)) {
      throw new Error(`${target} already exists`);
    }
    paths.add(target);
  };
  return {
    paths,
    exists: async path => paths.has(path),
    async unlink(path) {
      if (!paths.delete(path)) {
        throw new Error(`ENOENT: ${path}`);
      }
    },
    copyFile: createFile,
    moveFile: createFile,
    readDir: jest.fn(),
  };
});

beforeEach(() => nativeFiles.paths.clear());

test('remove accepts a missing path', async () => {
  await expect(files.remove('/cache/absent')).resolves.toBeUndefined();
});

test('remove deletes an existing path', async () => {
  nativeFiles.paths.add('/cache/a');
  await files.remove('/cache/a');
  expect(await files.exists('/cache/a')).toBe(false);
});

test.each(['copyFile', 'moveFile'])(
  '%s replaces an existing target',
  async method => {
    nativeFiles.paths.add('/cache/b');
    await files[method]('/cache/a', '/cache/b');
    expect(await files.exists('/cache/b')).toBe(true);
  },
);

test('readDirectory builds paths from the given directory', async () => {
  nativeFiles.readDir.mockResolvedValue([
    {
      name: 'a.md',
      path: '/private/cache/a.md',
      size: 3,
      isDirectory: () => false,
    },
  ]);
  expect(await files.readDirectory('/cache')).toEqual([
    {name: 'a.md', path: '/cache/a.md', sizeBytes: 3, isDirectory: false},
  ]);
});

test('getUri percent-encodes each segment', () => {
  expect(files.getUri('/cache/50% #1?.pdf')).toBe(
    'file:///cache/50%25%20%231%3F.pdf',
  );
});

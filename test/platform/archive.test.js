import {listContents, unzip, zip} from 'react-native-zip-archive';
import {archive} from '../../src/platform/archive';
import {files} from '../../src/platform/files';

jest.mock('react-native-zip-archive', () => ({
  listContents: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));
jest.mock('../../src/platform/files', () => ({files: {remove: jest.fn()}}));

test('zip removes an existing target first', async () => {
  await archive.zip('/cache/staging', '/cache/a.zip');
  expect(files.remove).toHaveBeenCalledWith('/cache/a.zip');
  expect(files.remove.mock.invocationCallOrder[0]).toBeLessThan(
    zip.mock.invocationCallOrder[0],
  );
});

test('unzip passes the signal and the included paths', async () => {
  const {signal} = new AbortController();
  await archive.unzip('/a.zip', '/out', {signal, includedPaths: ['data']});
  expect(unzip).toHaveBeenCalledWith('/a.zip', '/out', {
    signal,
    entries: ['data'],
  });
});

test('listEntries reports the uncompressed size', async () => {
  listContents.mockResolvedValue([
    {
      path: 'a.md',
      size: 90,
      compressedSize: 20,
      isDirectory: false,
      isEncrypted: true,
    },
  ]);
  expect(await archive.listEntries('/a.zip')).toEqual([
    {path: 'a.md', sizeBytes: 90, isEncrypted: true},
  ]);
});

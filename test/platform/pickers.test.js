import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';
import {files} from '../../src/platform/files';
import {pickers} from '../../src/platform/pickers';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('../../src/platform/crypto', () => ({
  crypto: {createUuid: () => 'generated'},
}));
jest.mock('../../src/platform/files', () => ({
  files: {getSize: jest.fn(), remove: jest.fn()},
}));

const CANCELLATION = {code: 'OPERATION_CANCELED'};

beforeEach(() => {
  jest.resetAllMocks();
  keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///App%20Cache/generated'},
  ]);
  files.getSize.mockResolvedValue(12);
});

describe('pickImage', () => {
  test('returns a decoded path and a standard JPEG type', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [
        {
          uri: 'file:///tmp/a%20b.jpg',
          fileName: 'a b.jpg',
          type: 'image/jpg',
          fileSize: 9,
          width: 4,
          height: 3,
        },
      ],
    });
    expect(await pickers.pickImage({maxDimension: 2048})).toEqual({
      path: '/tmp/a b.jpg',
      fileName: 'a b.jpg',
      mime: 'image/jpeg',
      sizeBytes: 9,
      width: 4,
      height: 3,
    });
  });

  test('limits both dimensions and re-encodes', async () => {
    launchImageLibrary.mockResolvedValue({didCancel: true});
    await pickers.pickImage({maxDimension: 2048});
    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      maxWidth: 2048,
      maxHeight: 2048,
      quality: 0.8,
    });
  });

  test('returns null on cancel', async () => {
    launchImageLibrary.mockResolvedValue({didCancel: true});
    expect(await pickers.pickImage({maxDimension: 2048})).toBeNull();
  });

  test('rejects on an error result', async () => {
    launchImageLibrary.mockResolvedValue({errorCode: 'permission'});
    await expect(pickers.pickImage({maxDimension: 2048})).rejects.toMatchObject(
      {code: 'permission'},
    );
  });
});

describe('pickFiles', () => {
  test('copies under a generated name and keeps the original as fileName', async () => {
    pick.mockResolvedValue([
      {uri: 'content://1', name: '../a.pdf', type: 'application/pdf', size: 12},
    ]);
    expect(await pickers.pickFiles()).toEqual([
      {
        path: '/App Cache/generated',
        fileName: '../a.pdf',
        mime: 'application/pdf',
        sizeBytes: 12,
      },
    ]);
    expect(keepLocalCopy.mock.calls[0][0].files).toEqual([
      {uri: 'content://1', fileName: 'generated'},
    ]);
  });

  test('fills in a null name, type and size', async () => {
    pick.mockResolvedValue([
      {uri: 'content://1', name: null, type: null, size: null},
    ]);
    expect(await pickers.pickFiles()).toMatchObject([
      {fileName: 'generated', mime: 'application/octet-stream', sizeBytes: 12},
    ]);
  });

  test('returns no files on cancel', async () => {
    pick.mockRejectedValue(CANCELLATION);
    expect(await pickers.pickFiles()).toEqual([]);
  });

  test('refuses a file with an excessive declared size before copying it', async () => {
    pick.mockResolvedValue([{uri: 'content://1', name: 'a.mov', size: 11}]);
    await expect(pickers.pickFiles({maxBytes: 10})).rejects.toMatchObject({
      name: 'FileTooLargeError',
      fileName: 'a.mov',
    });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('removes a copy that exceeds maxBytes when no size was declared', async () => {
    pick.mockResolvedValue([{uri: 'content://1', name: 'a.mov', size: null}]);
    await expect(pickers.pickFiles({maxBytes: 10})).rejects.toMatchObject({
      name: 'FileTooLargeError',
    });
    expect(files.remove).toHaveBeenCalledWith('/App Cache/generated');
  });

  test('rejects with the copy error', async () => {
    pick.mockResolvedValue([{uri: 'content://1', name: 'a.pdf'}]);
    keepLocalCopy.mockResolvedValue([
      {status: 'error', copyError: 'No space left'},
    ]);
    await expect(pickers.pickFiles()).rejects.toThrow('No space left');
  });
});

describe('saveFile', () => {
  const file = {
    path: '/cache/a b.zip',
    fileName: 'a b.zip',
    mime: 'application/zip',
  };

  test('confirms a saved copy', async () => {
    saveDocuments.mockResolvedValue([
      {uri: 'content://1', name: 'a b.zip', error: null},
    ]);
    expect(await pickers.saveFile(file)).toBe(true);
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/a%20b.zip'],
      fileName: 'a b.zip',
      mimeType: 'application/zip',
      copy: true,
    });
  });

  test('returns false on cancel', async () => {
    saveDocuments.mockRejectedValue(CANCELLATION);
    expect(await pickers.saveFile(file)).toBe(false);
  });

  test('rejects when the result carries an error', async () => {
    saveDocuments.mockResolvedValue([
      {uri: 'content://1', name: null, error: 'Write failed'},
    ]);
    await expect(pickers.saveFile(file)).rejects.toThrow('Write failed');
  });
});

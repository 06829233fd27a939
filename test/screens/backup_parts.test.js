import {act, screen} from '@testing-library/react-native';
import {countActiveDocuments} from '../../src/database/document_limit';
import {MAX_ARCHIVE_BYTES} from '../../src/utils/limits';
import {
  addDocument,
  createAttachmentBlock,
  createTestBackup,
  openTestLibrary,
} from '../support/archives';
import {navigateTo, pressButton, renderApp} from '../support/render_app';

// Adds three documents, whose files each report more than half of the limit.
async function addLargeDocuments(library) {
  for (const title of ['a', 'b', 'c']) {
    await addDocument(library, {
      title,
      blocks: [createAttachmentBlock('file', `${title}.pdf`)],
    });
  }
  jest
    .spyOn(library.services.files, 'getSize')
    .mockResolvedValue(MAX_ARCHIVE_BYTES * 0.6);
}

describe('backing up', () => {
  let services;
  beforeEach(async () => {
    const app = await renderApp();
    ({services} = app);
    await act(() => addLargeDocuments(app));
    await navigateTo('Backup');
  });

  test('saves a numbered file for each part, and says how many', async () => {
    await pressButton('Back up now');
    expect(services.pickers.savedFiles.map(file => file.fileName)).toEqual(
      [1, 2, 3].map(number =>
        expect.stringContaining(`(part ${number} of 3).zip`),
      ),
    );
    expect(screen.getByText('Saved as 3 files')).toBeTruthy();
  });

  test('an unsaved part leaves the backup incomplete and without a date', async () => {
    jest
      .spyOn(services.pickers, 'saveFile')
      .mockResolvedValueOnce(true)
      .mockResolvedValueOnce(false);
    await pressButton('Back up now');
    expect(screen.getByText(/Part 2 of 3 wasn’t saved/)).toBeTruthy();
    expect(screen.getByText('No backup yet')).toBeTruthy();
  });

  test('Cancel after the first part says that the backup is incomplete', async () => {
    const {zip} = services.archive;
    jest
      .spyOn(services.archive, 'zip')
      .mockImplementationOnce(zip)
      .mockImplementationOnce(
        (directory, target, {signal}) =>
          new Promise((resolve, reject) =>
            signal.addEventListener('abort', reject),
          ),
      );
    await pressButton('Back up now');
    expect(
      screen.getByRole('progressbar', {name: 'Preparing part 2 of 3…'}),
    ).toBeTruthy();
    await pressButton('Cancel');
    expect(screen.getByText('The backup is incomplete')).toBeTruthy();
  });
});

describe('restoring', () => {
  let app;
  let contents;
  beforeEach(async () => {
    jest.useRealTimers();
    const library = await openTestLibrary();
    await addLargeDocuments(library);
    ({contents} = await createTestBackup(library));
    app = await renderApp();
    await navigateTo('Backup');
  });

  function chooseParts(numbers, buttonName = /Restore a backup/) {
    app.services.pickers.queueFiles(
      numbers.map(number => ({
        fileName: `${number}.zip`,
        content: contents[number - 1] ?? 'plain text',
      })),
    );
    return pressButton(buttonName);
  }

  test('the review names the chosen parts', async () => {
    await chooseParts([3, 1]);
    expect(screen.getByText('Parts 1, 3 of 3')).toBeTruthy();
  });

  test('the result of one part leads to the others', async () => {
    await chooseParts([2]);
    await pressButton('Restore');
    expect(screen.getByText('Part 2 of 3')).toBeTruthy();
    await chooseParts([1, 3], 'Restore other parts');
    await pressButton('Restore');
    expect(await app.database.read(countActiveDocuments)).toBe(3);
  });

  test('all parts together restore as one backup', async () => {
    await chooseParts([1, 2, 3]);
    await pressButton('Restore');
    expect(screen.getByText('Backup restored')).toBeTruthy();
  });

  test('a refused file among several is named', async () => {
    await chooseParts([1, 4]);
    expect(screen.getByText('“4.zip” can’t be restored')).toBeTruthy();
  });
});

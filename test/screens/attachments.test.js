import {act, fireEvent, screen} from '@testing-library/react-native';
import fs from 'node:fs';
import {Image} from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {saveRecords} from '../../src/database/records';
import {MAX_ATTACHMENT_BYTES} from '../../src/utils/limits';
import {
  addBlock,
  DOCUMENT_ID,
  editEmbed,
  getStoredBlocks,
  openNotes,
} from '../support/block_app';
import {advanceTime, pressButton, typeText} from '../support/render_app';

async function addFile(file) {
  const app = await openNotes('Editor');
  app.services.pickers.queueFiles([
    {fileName: 'plan.pdf', content: 'plan', ...file},
  ]);
  await addBlock('File');
  return app;
}

async function addImage() {
  const app = await openNotes('Editor');
  app.services.pickers.queueImage({width: 800, height: 600});
  await addBlock('Image');
  return app;
}

async function openImageViewer() {
  await addImage();
  fireEvent.press(screen.getByHintText('Opens it full screen'));
  await advanceTime();
}

test.each(['Image', 'File'])(
  'cancelling the %s picker adds nothing',
  async name => {
    const app = await openNotes('Editor');
    await addBlock(name);
    expect(await getStoredBlocks(app)).toEqual([]);
    expect(screen.queryByRole('alert')).toBeNull();
  },
);

test('a file over 50 MB is refused with the limit', async () => {
  const app = await addFile({sizeBytes: MAX_ATTACHMENT_BYTES + 1});
  expect(
    screen.getByText(
      'That file is too large. An attachment can be up to 50 MB.',
    ),
  ).toBeOnTheScreen();
  expect(await getStoredBlocks(app)).toEqual([]);
});

test.each([
  [{code: 'permission'}, /can’t see your photos/],
  [{code: 'ENOSPC'}, /out of storage/],
  [{code: 'others'}, /couldn’t be read/],
])('the picker error %j names its cause', async (fields, expectedMessage) => {
  const {services} = await openNotes('Editor');
  jest
    .spyOn(services.pickers, 'pickImage')
    .mockRejectedValue(Object.assign(new Error('failed'), fields));
  await addBlock('Image');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a file opens in the system viewer', async () => {
  const {services} = await addFile();
  await pressButton('plan.pdf');
  expect(services.fileViewer.openedFiles).toMatchObject([
    {fileName: 'plan.pdf', mime: 'application/pdf'},
  ]);
  expect(fs.readFileSync(services.fileViewer.openedFiles[0].path, 'utf8')).toBe(
    'plan',
  );
});

test('a file that no app opens says so', async () => {
  const {services} = await addFile();
  jest
    .spyOn(services.fileViewer, 'openFile')
    .mockRejectedValue(new Error('UNABLE_TO_OPEN_FILE_TYPE'));
  await pressButton('plan.pdf');
  expect(
    screen.getByText('No app on this device could open “plan.pdf”.'),
  ).toBeOnTheScreen();
});

test('a file cannot be renamed to nothing', async () => {
  await addFile();
  await editEmbed(screen.getByRole('button', {name: 'plan.pdf'}));
  await typeText('Name', ' ');
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});

test('a row without its file shows as missing', async () => {
  const {services} = await addFile();
  await services.files.remove(
    `${services.files.documentDirectory}/attachments`,
  );
  await pressButton('Read');
  expect(screen.getByText('Not on this device')).toBeOnTheScreen();
});

test('a missing image appears when its attachment arrives', async () => {
  const content = {attachmentId: 'late', text: 'Fern', width: 4, height: 3};
  const {database, store, services} = await openNotes('Reader', {
    blocks: [{type: 'image', content}],
  });
  expect(screen.getByText('Not on this device')).toBeOnTheScreen();

  const attachment = await store.attachments.writeAttachmentFile(
    {
      documentId: DOCUMENT_ID,
      kind: 'image',
      fileName: 'fern.png',
      mime: 'image/png',
    },
    path => services.files.writeText(path, ''),
  );
  await act(() =>
    database.write(transaction =>
      saveRecords(transaction, 'attachment', [
        {...attachment, id: 'late', updatedAt: 1},
      ]),
    ),
  );
  await advanceTime();
  expect(screen.getByHintText('Opens it full screen')).toBeOnTheScreen();
});

test('an image without stored dimensions takes the measured ones', async () => {
  const {services} = await openNotes('Editor');
  services.pickers.queueImage({width: 0, height: 0});
  await addBlock('Image');
  expect(screen.getByHintText('Opens it full screen')).toHaveStyle({
    aspectRatio: 320 / 240,
  });
});

test('an image that cannot be decoded says so', async () => {
  await addImage();
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
  expect(screen.getByText('This image can’t be shown')).toBeOnTheScreen();
});

test('the viewer zooms with a button, and closes', async () => {
  await openImageViewer();
  await pressButton('Zoom in');
  expect(screen.getByRole('button', {name: 'Zoom out'})).toBeOnTheScreen();
  await pressButton('Close');
  expect(screen.getByRole('button', {name: 'Read'})).toBeOnTheScreen();
});

test('dragging down closes the viewer', async () => {
  await openImageViewer();
  act(() =>
    fireGestureHandler(getByGestureTestId('image-pan'), [
      {translationY: 0},
      {translationY: 200},
    ]),
  );
  await advanceTime();
  expect(screen.queryByRole('button', {name: 'Zoom in'})).toBeNull();
});

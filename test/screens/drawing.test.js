import {screen} from '@testing-library/react-native';
import fs from 'node:fs';
import * as strokeGeometry from '../../src/utils/stroke_geometry';
import {PNG_BYTES} from '../fakes/pickers';
import {
  addBlock,
  dragFinger,
  getStoredBlocks,
  layOutCanvas,
  mockPngExport,
  openNotes,
  saveDrawing,
} from '../support/block_app';
import {advanceTime, pressButton, pressControl} from '../support/render_app';

let exportPng;

beforeEach(() => {
  exportPng = mockPngExport();
});

async function openNewDrawing() {
  const app = await openNotes('Editor');
  await addBlock('Drawing');
  await layOutCanvas();
  return app;
}

async function openStoredDrawing(strokes) {
  const content = {attachmentId: 'png', strokes, width: 240, height: 120};
  const app = await openNotes('Editor', {blocks: [{type: 'drawing', content}]});
  await pressButton('Drawing');
  await layOutCanvas();
  return app;
}

const createStrokes = count =>
  Array.from({length: count}, (_, index) => ({
    color: '#1D2530',
    width: 3,
    points: [20, index % 100, 200, 60],
  }));
const getStoredDrawing = async app => (await getStoredBlocks(app))[0].content;

test('Done stores the strokes in their colors, and a PNG', async () => {
  const app = await openNewDrawing();
  await dragFinger([10, 10], [60, 20], [90, 40]);
  await pressControl('radio', 'Blue');
  await dragFinger([10, 90], [90, 90]);
  await saveDrawing();

  const {strokes, attachmentId} = await getStoredDrawing(app);
  expect(strokes).toEqual([
    {color: '#1D2530', width: 3, points: [80, 20, 130, 30, 160, 50]},
    {color: '#1A63C4', width: 3, points: [80, 100, 160, 100]},
  ]);
  const {path} = await app.store.attachments.loadAttachment(attachmentId);
  expect(fs.readFileSync(path)).toEqual(PNG_BYTES);
});

test('the eraser removes only the stroke that it crosses', async () => {
  const app = await openNewDrawing();
  await dragFinger([10, 10], [90, 10]);
  await pressControl('radio', 'Green');
  await dragFinger([10, 200], [90, 200]);
  await pressControl('radio', 'Eraser');
  await dragFinger([50, 0], [50, 40]);
  await saveDrawing();
  expect((await getStoredDrawing(app)).strokes).toMatchObject([
    {color: '#27753A'},
  ]);
});

test('undo empties the canvas, and redo restores the stroke', async () => {
  await openNewDrawing();
  await dragFinger([10, 10], [90, 10]);
  await pressButton('Undo');
  expect(screen.getByRole('button', {name: 'Done'})).toBeDisabled();
  await pressButton('Redo');
  expect(screen.getByRole('button', {name: 'Done'})).toBeEnabled();
});

test('Cancel asks before discarding, and Keep editing stays on the canvas', async () => {
  const {services} = await openNewDrawing();
  await dragFinger([10, 10], [90, 10]);
  services.dialogs.queueAnswer(false);
  await pressButton('Cancel');
  expect(services.dialogs.confirmations).toMatchObject([
    {title: 'Discard your changes to this drawing?'},
  ]);
  expect(screen.getByLabelText('Drawing canvas')).toBeOnTheScreen();
});

test('a discarded drawing adds no block', async () => {
  const app = await openNewDrawing();
  await dragFinger([10, 10], [90, 10]);
  await pressButton('Cancel');
  expect(screen.queryByLabelText('Drawing canvas')).toBeNull();
  expect(await getStoredBlocks(app)).toEqual([]);
});

test('an unchanged drawing closes without a question or a new PNG', async () => {
  const app = await openStoredDrawing(createStrokes(1));
  await saveDrawing();
  expect(app.services.dialogs.confirmations).toEqual([]);
  expect((await getStoredDrawing(app)).attachmentId).toBe('png');
});

test("the editor's Undo brings back the previous version of a drawing", async () => {
  const app = await openStoredDrawing(createStrokes(1));
  await dragFinger([10, 10], [90, 10]);
  await saveDrawing();
  expect((await getStoredDrawing(app)).attachmentId).not.toBe('png');
  await pressButton('Undo');
  expect(await getStoredDrawing(app)).toMatchObject({
    attachmentId: 'png',
    strokes: createStrokes(1),
  });
});

test('an export that never answers keeps the drawing for another try', async () => {
  const app = await openNewDrawing();
  await dragFinger([10, 10], [90, 10]);
  exportPng.mockImplementationOnce(() => {});
  await saveDrawing();
  await advanceTime(10000);
  expect(screen.getByText(/The drawing couldn’t be saved/)).toBeOnTheScreen();
  await saveDrawing();
  expect((await getStoredDrawing(app)).strokes).toHaveLength(1);
});

test('a stroke added to 2,000 others rebuilds only its own path', async () => {
  await openStoredDrawing(createStrokes(2000));
  const mergeStrokePaths = jest.spyOn(strokeGeometry, 'mergeStrokePaths');
  await dragFinger([10, 10], [50, 30], [90, 10]);
  expect(
    mergeStrokePaths.mock.calls.map(([strokes]) => strokes.length),
  ).toEqual([1]);
});

import {act, fireEvent, screen} from '@testing-library/react-native';
import {NativeModules} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {PNG_BYTES} from '../fakes/pickers';
import {advanceTime, navigateTo, pressButton, renderApp} from './render_app';
import {getBlocks} from './stored_blocks';

export const DOCUMENT_ID = 'notes';

/** Launches the app with the document "Notes" and `otherDocuments`, and opens it in `routeName`. */
export async function openNotes(routeName, fields, otherDocuments = []) {
  const app = await renderApp({
    documents: [
      {id: DOCUMENT_ID, title: 'Notes', ...fields},
      ...otherDocuments,
    ],
  });
  await navigateTo(routeName, {documentId: DOCUMENT_ID});
  return app;
}

/** Returns the stored blocks of "Notes", without the empty lines that the editor adds. */
export async function getStoredBlocks({database}) {
  const blocks = await database.read(reader => getBlocks(reader, DOCUMENT_ID));
  return blocks
    .filter(({type, content}) => type !== 'paragraph' || content.text !== '')
    .map(({type, content}) => ({type, content}));
}

export async function addBlock(name) {
  await pressButton('Add a block');
  await pressButton(name);
  await advanceTime(1000);
}

/** Presses a button that closes a sheet, and waits for the sheet's result. */
export async function submitSheet(name) {
  await pressButton(name);
  await advanceTime(1000);
}

/** Selects `embed` with a long press, and presses Edit. */
export async function editEmbed(embed) {
  fireEvent(embed, 'longPress');
  await advanceTime();
  await pressButton('Edit');
}

/** Stands in for react-native-svg's native module, which answers with a PNG. Returns the mock of its export. */
export function mockPngExport() {
  NativeModules.RNSVGSvgViewModule ??= {};
  NativeModules.RNSVGSvgViewModule.toDataURL = jest.fn(
    (handle, size, callback) => callback(PNG_BYTES.toString('base64')),
  );
  return NativeModules.RNSVGSvgViewModule.toDataURL;
}

export async function layOutCanvas() {
  fireEvent(await screen.findByTestId('drawing-area'), 'layout', {
    nativeEvent: {layout: {width: 370, height: 600}},
  });
  await advanceTime();
}

/** Moves a finger across the canvas through `points`, each [x, y]. */
export async function dragFinger(...points) {
  const [first, ...others] = points.map(([x, y]) => ({x, y}));
  act(() =>
    fireGestureHandler(getByGestureTestId('drawing-gesture'), [
      {...first, state: State.BEGAN},
      {...first, state: State.ACTIVE},
      ...others,
    ]),
  );
  await advanceTime();
}

/** Presses Done, and waits for the PNG export and the editor's save. */
export async function saveDrawing() {
  await pressButton('Done');
  await advanceTime();
  await advanceTime();
}

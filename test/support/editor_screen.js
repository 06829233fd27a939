import {fireEvent, screen} from '@testing-library/react-native';
import {getStoredLines} from './editor_session';
import {createState} from './editor_notation';
import {
  advanceTime,
  navigateTo,
  pressButton,
  pressControl,
  renderApp,
} from './render_app';

export const getInputs = () => screen.getAllByLabelText('Text');

export const getInputTexts = () => getInputs().map(input => input.props.value);

/** Launches the app in the Editor of the document that `lines` describe (see editor_notation.js). */
export async function openEditor(
  lines,
  {otherDocuments = [], ...options} = {},
) {
  const {blocks} = createState(lines);
  const draft = {
    title: blocks.get('title').content.text,
    blocks: blocks.getAll().map(({type, content}) => ({type, content})),
  };
  const app = await renderApp({
    documents: [draft, ...otherDocuments],
    ...options,
  });
  app.documentId = app.documents[0].id;
  await navigateTo('Editor', {documentId: app.documentId});
  return app;
}

export async function getSavedLines(app) {
  await advanceTime(300);
  return getStoredLines(app);
}

/** Focuses the input that shows `text`, with the caret at its end unless given, and returns it. */
export function focusInput(text, start = text.length, end = start) {
  const input = getInputs().find(({props}) => props.value === text);
  fireEvent(input, 'focus');
  fireEvent(input, 'selectionChange', {nativeEvent: {selection: {start, end}}});
  return input;
}

/** Appends each of `keys` to `input` as a change event of its own. */
export function typeAtEnd(input, keys) {
  [...keys].forEach(key =>
    fireEvent.changeText(input, input.props.value + key),
  );
}

export async function pressMenuItem(menuName, ...itemNames) {
  await pressButton(menuName);
  for (const name of itemNames) {
    await pressControl('menuitem', name);
  }
}

import {act, fireEvent, screen} from '@testing-library/react-native';
import {seedFolders} from './library_records';
import {advanceTime, openTab, pressControl, renderApp} from './render_app';

/** Launches the app on the Library tab. `folders` maps each folder's name to its parent's. */
export async function renderLibrary({folders = {}, ...options} = {}) {
  const app = await renderApp(options);
  await act(() => seedFolders(app.database, folders));
  await openTab('Library');
  return app;
}

/** Matches a row's label, which starts with its title. */
export const matchRow = title => new RegExp(`^${title}(,|$)`);

export const queryRow = title =>
  screen.queryByRole('button', {name: matchRow(title)});

/** Returns which of `titles` the list shows, in its order. */
export function getRowOrder(titles) {
  const getListIndex = title => {
    let element = queryRow(title);
    while (element.props.index === undefined) {
      element = element.parent;
    }
    return element.props.index;
  };
  return titles
    .filter(queryRow)
    .sort((first, second) => getListIndex(first) - getListIndex(second));
}

/** Presses the control in a sheet or the selection bar whose `text` the list shows too. */
export async function pressLastText(text) {
  fireEvent.press(screen.getAllByText(text).at(-1));
  await advanceTime();
}

export async function chooseRowAction(title, actionTitle) {
  fireEvent(screen.getByRole('menu', {name: title}), 'longPress');
  await pressControl('menuitem', actionTitle);
  await advanceTime();
}

export const readDocument = (app, id) =>
  act(() => app.store.library.getDocument(id));

import {act, fireEvent, screen} from '@testing-library/react-native';
import {chooseRowAction} from '../support/library_app';
import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/render_app';

async function openLinks(documents) {
  const app = await renderApp({documents});
  await openTab('Links');
  return app;
}

async function addLink(url) {
  await pressButton('Add link');
  await typeText('URL', url);
  await pressButton('Add');
}

const deleteLink = title => chooseRowAction(title, 'Delete');

test('shows the empty state without links', async () => {
  await openLinks();
  expect(
    screen.getByText('Links you write will appear here.'),
  ).toBeOnTheScreen();
});

test('marks a manual link as added by hand', async () => {
  await openLinks();
  await addLink('example.net');
  expect(screen.getByText('Added by hand')).toBeOnTheScreen();
});

test('keeps the form open with a message for an invalid URL', async () => {
  await openLinks();
  await addLink('not an address');
  expect(screen.getByRole('alert')).toHaveTextContent(/isn’t a web address/);
  expect(screen.getByLabelText('URL')).toHaveDisplayValue('not an address');
});

test('asks before discarding a typed URL', async () => {
  const {services} = await openLinks();
  services.dialogs.queueAnswer(false);
  await pressButton('Add link');
  await typeText('URL', 'example.net');
  await pressButton('Close');
  expect(screen.getByLabelText('URL')).toHaveDisplayValue('example.net');
});

test('selects the existing row when a URL is added twice', async () => {
  await openLinks();
  await addLink('example.net');
  await addLink('https://EXAMPLE.net/');
  expect(screen.getByRole('link', {name: /example.net/})).toBeSelected();
});

test('opens a link in the browser and leaves its status', async () => {
  const {services} = await openLinks([{blocks: ['example.org/a']}]);
  await pressControl('link', /example.org/);
  expect(services.browser.openedUrls).toEqual(['https://example.org/a']);
  expect(screen.getByRole('button', {name: 'To See'})).toBeOnTheScreen();
});

test('deletes a manual link', async () => {
  await openLinks();
  await addLink('example.net');
  await deleteLink('example.net');
  expect(screen.queryByText('https://example.net')).not.toBeOnTheScreen();
});

test('restores a deleted link with Undo', async () => {
  await openLinks();
  await addLink('example.net');
  await deleteLink('example.net');
  await pressButton('Undo');
  expect(screen.getByText('https://example.net')).toBeOnTheScreen();
});

test('filters the list by address', async () => {
  await openLinks([{title: 'Trip', blocks: ['example.org and example.net']}]);
  await pressButton('Filter links');
  fireEvent.changeText(
    screen.getByPlaceholderText('Filter by title or address'),
    '.net',
  );
  await screen.findByText('https://example.net');
  await pressControl('tab', 'All');
  expect(screen.queryByText('https://example.org')).not.toBeOnTheScreen();
});

test('undoes placing a link on a day', async () => {
  const {store} = await openLinks();
  await addLink('example.net');
  await chooseRowAction('example.net', 'See on a day');
  await pressButton('Tomorrow');
  await advanceTime();
  await pressButton('Undo');
  expect(
    await act(() => store.links.listLinks({limit: 1, offset: 0, filter: ''})),
  ).toMatchObject([{dayDate: null}]);
});

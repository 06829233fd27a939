import {screen} from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/render_app';

test('acceptance 3: a domain typed in a paragraph appears in Links, To See, with its source', async () => {
  await renderApp();
  await pressButton('New document');
  await typeText('Title', 'Reading');
  await typeText('Text', 'read example.org later');
  await pressButton('Back');
  await openTab('Links');

  expect(screen.getByText('https://example.org')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'To See'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Reading'})).toBeOnTheScreen();
});

test('acceptance 4: tapping the status of a manual link moves it to the Seen tab', async () => {
  await renderApp();
  await openTab('Links');
  await pressButton('Add link');
  await typeText('URL', 'example.net/shelves');
  await pressButton('Add');
  await pressButton('To See');

  await pressControl('tab', 'To See');
  expect(screen.queryByText('example.net/shelves')).not.toBeOnTheScreen();
  await pressControl('tab', 'Seen');
  expect(screen.getByText('example.net/shelves')).toBeOnTheScreen();
});

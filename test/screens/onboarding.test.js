import {screen} from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/render_app';

async function startWritingAs(name) {
  await typeText('Name', name);
  await pressButton('Start writing');
}

test('greets the writer by name, also after a relaunch', async () => {
  const app = await renderApp({isOnboarded: false});
  await startWritingAs('  Mara ');
  await app.relaunch();
  expect(
    screen.getByRole('heading', {name: /^Good \w+, Mara$/}),
  ).toBeOnTheScreen();
});

test('asks for a name when there is none', async () => {
  await renderApp({isOnboarded: false});
  await startWritingAs(' ');
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a name/);
});

test('keeps an overlong name in the field and names the limit', async () => {
  await renderApp({isOnboarded: false});
  await startWritingAs('a'.repeat(41));
  expect(screen.getByRole('alert')).toHaveTextContent(/up to 40 characters/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('a'.repeat(41));
});

test('stores the chosen color', async () => {
  const app = await renderApp({isOnboarded: false});
  await pressControl('radio', 'Teal');
  await startWritingAs('Mara');
  const {store} = await app.relaunch();
  expect(store.settings.profile.color).toBe('#086A72');
});

test('copies the photo into the app and stores a relative path', async () => {
  const {services, store} = await renderApp({isOnboarded: false});
  services.pickers.queueImage({content: 'photo bytes'});
  await pressButton('Add a photo');
  const {files} = services;
  expect(
    await files.readText(
      `${files.documentDirectory}/${store.settings.profile.photoPath}`,
    ),
  ).toBe('photo bytes');
});

test('adds three example documents on request', async () => {
  const {store} = await renderApp({isOnboarded: false});
  await pressControl('switch', 'Add example documents');
  await startWritingAs('Mara');
  expect(await store.documents.listRecent()).toHaveLength(3);
});

test('stays on the form and says why when the profile cannot be stored', async () => {
  const {services} = await renderApp({isOnboarded: false});
  jest
    .spyOn(services.settingsStorage, 'setItem')
    .mockRejectedValue(new Error('database or disk is full'));
  await startWritingAs('Mara');
  expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mara');
});

import {screen} from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/render_app';

async function openProfile() {
  const app = await renderApp();
  await pressButton('Settings');
  await pressButton(/Name, photo and color/);
  return app;
}

test('stores a new name as it is typed', async () => {
  const app = await openProfile();
  await typeText('Name', 'Ines');
  await app.relaunch();
  expect(screen.getByRole('heading', {name: /Ines$/})).toBeOnTheScreen();
});

test('keeps the stored name while the field is empty', async () => {
  const {store} = await openProfile();
  await typeText('Name', '');
  expect(store.settings.name).toBe('Mara');
});

test('deletes the file of a removed photo', async () => {
  const {services} = await openProfile();
  services.pickers.queueImage({});
  await pressButton('Add a photo');
  await pressButton('Profile photo');
  await pressControl('menuitem', 'Remove photo');
  expect(
    await services.files.readDirectory(
      `${services.files.documentDirectory}/profile`,
    ),
  ).toEqual([]);
});

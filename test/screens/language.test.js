import {screen} from '@testing-library/react-native';
import {createFakeLocale} from '../fakes/device';
import {navigateTo, pressControl, renderApp} from '../support/render_app';

async function chooseLanguage(name) {
  await navigateTo('Language');
  await pressControl('radio', name);
}

test('starts in the language of the device', async () => {
  await renderApp({
    services: {locale: createFakeLocale({languageTags: ['de-DE']})},
  });
  expect(
    screen.getByRole('button', {name: 'Neues Dokument'}),
  ).toBeOnTheScreen();
});

test('switches language without a restart', async () => {
  await renderApp();
  await chooseLanguage('Deutsch');
  expect(screen.getByRole('heading', {name: 'Sprache'})).toBeOnTheScreen();
});

test('keeps the chosen language after a restart', async () => {
  const app = await renderApp();
  await chooseLanguage('Deutsch');
  await app.relaunch();
  expect(
    screen.getByRole('button', {name: 'Neues Dokument'}),
  ).toBeOnTheScreen();
});

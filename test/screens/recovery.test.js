import {screen} from '@testing-library/react-native';
import {SCHEMA_VERSION} from '../../src/database/migrate';
import {pressButton, renderApp} from '../support/render_app';

test('offers another attempt when the database cannot be opened', async () => {
  const app = await renderApp({documents: [{title: 'Ferns'}]});
  await app.relaunch({
    prepareServices: services =>
      jest
        .spyOn(services, 'openDatabase')
        .mockRejectedValueOnce(new Error('disk I/O error')),
  });
  expect(
    screen.getByText('Your documents couldn’t be opened.'),
  ).toBeOnTheScreen();

  await pressButton('Try again');
  expect(await screen.findByText('Ferns')).toBeOnTheScreen();
});

test('asks for an update when a newer version wrote the database', async () => {
  const app = await renderApp();
  await app.database.write(transaction =>
    transaction.run(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`),
  );
  await app.relaunch();
  expect(screen.getByText('Update Ribbonleaf to continue.')).toBeOnTheScreen();
});

test('shows the recovery screen when a screen fails to render', async () => {
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  function BrokenNavigator() {
    throw new Error('Injected render failure');
  }
  await renderApp({
    services: {
      components: {
        NativeTabs: {Navigator: BrokenNavigator, Screen: BrokenNavigator},
      },
    },
  });
  consoleError.mockRestore();
  expect(screen.getByText('Something went wrong.')).toBeOnTheScreen();
});

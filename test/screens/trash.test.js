import {screen} from '@testing-library/react-native';
import {navigationRef} from '../../src/components/layout/navigation_ref';
import {buildNotes} from '../support/library_store';
import {
  navigateTo,
  pressButton,
  pressControl,
  renderApp,
} from '../support/render_app';

const DAY_MS = 24 * 60 * 60 * 1000;

async function renderTrash(otherDocuments = []) {
  const deletedAt = Date.now() - 2 * DAY_MS;
  const app = await renderApp({
    documents: [
      {id: 'list', title: 'Old list', deletedAt},
      {title: 'Old plan', deletedAt: Date.now()},
      ...otherDocuments,
    ],
  });
  await navigateTo('Trash');
  return app;
}

test('shows the deletion date and the days left', async () => {
  await renderTrash();
  expect(
    screen.getByText(/^Deleted \w+ \d+.* · 28 days left$/),
  ).toBeOnTheScreen();
});

test('opens a trashed document in Reader', async () => {
  await renderTrash();
  await pressButton('Old list');
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Reader',
    params: {documentId: 'list'},
  });
});

test('opens the Paywall instead of restoring at the free limit', async () => {
  await renderTrash(buildNotes(5));
  await pressButton('Restore Old list');
  expect(navigationRef.getCurrentRoute().name).toBe('Paywall');
});

test('deletes one document forever', async () => {
  await renderTrash();
  await pressButton('Actions for Old list');
  await pressControl('menuitem', 'Delete forever');
  expect(screen.queryByText('Old list')).toBeNull();
  expect(screen.getByText('Old plan')).toBeOnTheScreen();
});

test('empties the trash after a confirmation with the count', async () => {
  const {services} = await renderTrash();
  await pressButton('Empty trash');
  expect(services.dialogs.confirmations[0].message).toMatch(/^2 documents/);
  expect(screen.getByText('Trash is empty.')).toBeOnTheScreen();
});

test('keeps the trash when the confirmation is cancelled', async () => {
  const {services} = await renderTrash();
  services.dialogs.queueAnswer(false);
  await pressButton('Empty trash');
  expect(screen.getByText('Old list')).toBeOnTheScreen();
});

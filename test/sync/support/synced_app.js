import {createFakeCloud} from '../../fakes/cloud_zone';
import {createFakeSyncStore} from '../../fakes/sync_store';
import {advanceTime, renderApp} from '../../support/render_app';
import {ACCOUNT_ID} from './device';
import {DOCUMENT_ID, openTestDevice} from './devices';

/** Advances past the delay between an edit and its cycle. */
export const waitForSync = () => advanceTime(4000);

/** Returns the `prepareServices` option that signs the app in to `cloud`. */
export const createSignIn = cloud => services => {
  services.syncStore = createFakeSyncStore({
    files: services.files,
    cloud,
    accountId: ACCOUNT_ID,
  });
};

/** Launches the app with one synced document, and returns it with a second device, `tablet`. */
export async function renderSyncedApp() {
  const cloud = createFakeCloud();
  const app = await renderApp({
    documents: [
      {id: DOCUMENT_ID, title: 'Trip', blocks: ['Pack tent', 'Book ferry']},
    ],
    prepareServices: createSignIn(cloud),
  });
  await waitForSync();
  app.tablet = await openTestDevice('tablet', cloud);
  await app.tablet.sync();
  return app;
}

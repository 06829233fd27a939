import {createFakeSyncStore} from '../../test/fakes/sync_store';

/** The in-memory fake on the preview's network. It starts signed out, because a reload empties it. */
export function createSyncStore({files, connectivity}) {
  const syncStore = createFakeSyncStore({files});
  connectivity.subscribe(isOnline => {
    syncStore.isOnline = isOnline;
  });
  return syncStore;
}

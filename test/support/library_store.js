import {getEnv} from 'mobx-state-tree';
import {createRootStore} from '../../src/stores/RootStore';
import {createHeadlessServices} from '../fakes/headless_services';
import {createTemporaryDirectory, registerCleanup} from './cleanup';
import {seedDocuments} from './database';

/** Opens the root store without a UI, for a free user with the drafts in `documents`. */
export async function openLibrary(documents = []) {
  const services = createHeadlessServices({
    directory: createTemporaryDirectory(),
  });
  const store = await createRootStore(services);
  registerCleanup(store.close);
  const {database} = getEnv(store);
  await seedDocuments(database, documents);
  return {store, library: store.library, database, services};
}

/** Returns `count` drafts titled "Note 1", "Note 2" and so on, the first one newest. */
export const buildNotes = (count, fields) =>
  Array.from({length: count}, (_, index) => ({
    id: `note${index + 1}`,
    title: `Note ${index + 1}`,
    updatedAt: count - index,
    ...fields,
  }));

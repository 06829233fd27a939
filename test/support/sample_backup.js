import {getEnv} from 'mobx-state-tree';
import {createRootStore} from '../../src/stores/RootStore';
import {createHeadlessServices} from '../fakes/headless_services';
import {createTemporaryDirectory} from './cleanup';
import {seedDocuments} from './database';

export const createDrafts = count =>
  Array.from({length: count}, (_, index) => ({
    title: `Note ${index}`,
    blocks: ['text'],
  }));

/** Returns the backup file of a subscriber named Ines, with a photo. It needs real timers. */
export async function createSampleBackup(documentCount = 2) {
  const services = createHeadlessServices({
    directory: createTemporaryDirectory(),
  });
  services.billing.setEntitlement('active');
  const store = await createRootStore(services);
  await store.billing.refreshEntitlement();
  await seedDocuments(getEnv(store).database, createDrafts(documentCount));
  services.pickers.queueImage();
  await store.settings.pickPhoto();
  await store.settings.updateProfile({
    name: 'Ines',
    theme: 'dark',
    cardShape: 'hexagon',
  });
  await store.backup.createBackup();
  await store.close();
  return services.pickers.savedFiles[0].content;
}

import {createPersistentBilling} from './persistent_billing';
import {createArchive} from './stand_ins/archive';
import {BlockInput} from './stand_ins/block_input';
import {createCalendarSources} from './stand_ins/calendar_sources';
import {createConnectivity} from './stand_ins/connectivity';
import {openDatabase} from './stand_ins/database';
import {
  browser,
  clipboard,
  cryptoService,
  haptics,
  locale,
  settingsStorage,
  system,
} from './stand_ins/device';
import {dialogs} from './stand_ins/dialogs';
import {createPdf, deliverFile} from './stand_ins/downloads';
import {openFileSystem} from './stand_ins/file_system';
import {createBinaryFiles, createFiles} from './stand_ins/files';
import {fonts} from './stand_ins/fonts';
import {Formula} from './stand_ins/formula';
import {createKeyCommands} from './stand_ins/key_commands';
import {Menu} from './stand_ins/menu';
import {createPickers} from './stand_ins/pickers';
import {createSyncStore} from './stand_ins/sync_store';

export async function createPreviewServices() {
  const fileSystem = await openFileSystem();
  const files = createFiles(fileSystem);
  const connectivity = createConnectivity();
  return {
    openDatabase,
    settingsStorage,
    crypto: cryptoService,
    files,
    pickers: createPickers(fileSystem),
    fileViewer: {openFile: file => deliverFile(fileSystem, file)},
    archive: createArchive(files, createBinaryFiles(fileSystem)),
    share: {shareFile: file => deliverFile(fileSystem, file)},
    pdf: createPdf(fileSystem),
    fonts,
    browser,
    dialogs,
    clipboard,
    haptics,
    connectivity,
    locale,
    system,
    billing: await createPersistentBilling(settingsStorage),
    keyCommands: createKeyCommands(),
    calendarSources: createCalendarSources(),
    syncStore: createSyncStore({files, connectivity}),
    components: {
      BlockInput,
      Formula,
      Menu,
      NativeTabs: null,
    },
  };
}

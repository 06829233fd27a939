import {createFakeBilling} from '../../dev/billing.fake';
import {createArchive} from '../../dev/stand_ins/archive';
import {createConnectivity} from '../../dev/stand_ins/connectivity';
import {createFakeBrowser} from './browser';
import {createFakeCalendarSources} from './calendar_source';
import {createFakeCrypto} from './crypto';
import {
  createFakeClipboard,
  createFakeFileViewer,
  createFakeHaptics,
  createFakeLocale,
  createFakeSystem,
} from './device';
import {createFakeDialogs} from './dialogs';
import {binaryFiles, createFakeFiles} from './files';
import {createFakeFonts} from './fonts';
import {createFakeKeyCommands} from './key_commands';
import {createFakePdf} from './pdf';
import {createFakePickers} from './pickers';
import {createFakeSettingsStorage} from './settings_storage';
import {createFakeShare} from './share';
import {openSqliteDriver} from './sqlite_driver';
import {createFakeSyncStore} from './sync_store';

/**
 * Every fake that loads without React Native. All state lives under `directory`,
 * so a second call with the same directory is a relaunch.
 */
export function createHeadlessServices({directory, ...overrides}) {
  const files = createFakeFiles(directory);
  return {
    openDatabase: async () => openSqliteDriver(`${directory}/ribbonleaf.db`),
    settingsStorage: createFakeSettingsStorage(directory),
    crypto: createFakeCrypto(),
    files,
    pickers: createFakePickers(files),
    fileViewer: createFakeFileViewer(),
    archive: createArchive(files, binaryFiles),
    share: createFakeShare(),
    pdf: createFakePdf(),
    fonts: createFakeFonts(),
    browser: createFakeBrowser(),
    dialogs: createFakeDialogs(),
    clipboard: createFakeClipboard(),
    haptics: createFakeHaptics(),
    connectivity: createConnectivity(),
    locale: createFakeLocale(),
    system: createFakeSystem(),
    billing: createFakeBilling(),
    keyCommands: createFakeKeyCommands(),
    calendarSources: createFakeCalendarSources(),
    syncStore: createFakeSyncStore({files}),
    ...overrides,
  };
}

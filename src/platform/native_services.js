import AsyncStorage from '@react-native-async-storage/async-storage';
import {archive} from './archive';
import {createBilling} from './billing';
import {BlockInput} from './block_input';
import {browser} from './browser';
import {createCalendarSources} from './calendar_sources';
import {clipboard} from './clipboard';
import {createConnectivity} from './connectivity';
import {crypto} from './crypto';
import {openDatabase} from './database';
import {dialogs} from './dialogs';
import {fileViewer} from './file_viewer';
import {files} from './files';
import {fonts} from './fonts';
import {Formula} from './formula';
import {haptics} from './haptics';
import {createKeyCommands} from './key_commands';
import {locale} from './locale';
import {Menu} from './menu';
import {NativeTabs} from './native_tabs';
import {createPdfPrinter} from './pdf';
import {pickers} from './pickers';
import {share} from './share';
import {createSyncStore} from './sync_store';
import {holdLaunchScreen, system} from './system';

// At import, because the launch screen otherwise hides on the first, empty render.
holdLaunchScreen();

export function createNativeServices() {
  return {
    openDatabase,
    settingsStorage: AsyncStorage,
    crypto,
    files,
    pickers,
    fileViewer,
    archive,
    share,
    pdf: createPdfPrinter(),
    fonts,
    browser,
    dialogs,
    clipboard,
    haptics,
    connectivity: createConnectivity(),
    locale,
    system,
    billing: createBilling(),
    keyCommands: createKeyCommands(),
    calendarSources: createCalendarSources({browser, crypto}),
    syncStore: createSyncStore(files),
    components: {BlockInput, Formula, Menu, NativeTabs},
  };
}

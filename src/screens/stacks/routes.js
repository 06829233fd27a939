import {BACKUP_ROUTES} from '../backup/routes';
import {BILLING_ROUTES} from '../billing/routes';
import {CALENDAR_ROUTES} from '../calendar/routes';
import {EDITOR_ROUTES} from '../editor/routes';
import {IMPORT_ROUTES} from '../importer/routes';
import {LIBRARY_ROUTES} from '../library/routes';
import {READER_ROUTES} from '../reader/routes';
import {SETTINGS_ROUTES} from '../settings/routes';
import {SYNC_ROUTES} from '../sync/routes';
import {TabNavigator} from './TabNavigator';

/**
 * The props of each Stack.Screen. `getComponent` loads a screen on first use.
 * Our option `isFullScreen` hides the sidebar and disables the app-wide key commands.
 */
export const ROUTES = [
  {name: 'Tabs', component: TabNavigator},
  ...EDITOR_ROUTES,
  ...READER_ROUTES,
  ...LIBRARY_ROUTES,
  ...CALENDAR_ROUTES,
  ...SETTINGS_ROUTES,
  ...IMPORT_ROUTES,
  ...BACKUP_ROUTES,
  ...BILLING_ROUTES,
  ...SYNC_ROUTES,
];

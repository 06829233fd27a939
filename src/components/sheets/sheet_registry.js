import {registerSheet} from 'react-native-actions-sheet';
import {BLOCK_SHEETS} from './blocks';
import {CALENDAR_SHEETS} from './calendar';
import {EDITOR_SHEETS} from './editor';
import {EXPORT_SHEETS} from './export';
import {LIBRARY_SHEETS} from './library';

// Each value loads its component when the sheet first opens.
const SHEETS = {
  addLink: () => require('./add_link_sheet').AddLinkSheet,
  ...BLOCK_SHEETS,
  ...CALENDAR_SHEETS,
  ...EDITOR_SHEETS,
  ...EXPORT_SHEETS,
  ...LIBRARY_SHEETS,
};

export function registerSheets() {
  for (const [name, getComponent] of Object.entries(SHEETS)) {
    registerSheet(name, ({payload}) => {
      const Component = getComponent();
      return <Component {...payload} />;
    });
  }
}

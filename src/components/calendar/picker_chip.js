import {Keyboard} from 'react-native';
import {formatDate} from '../../i18n/formatting';
import {Chip} from '../controls/chip';
import {showSheet} from '../sheets/show_sheet';
import {formatClockLabel} from './event_text';

const PICKERS = {
  day: {sheetName: 'dayPicker', formatValue: day => formatDate(day, 'date')},
  time: {sheetName: 'timePicker', formatValue: formatClockLabel},
};

/** Shows a day or a time (`kind`), and opens its picker. */
export function PickerChip({kind, title, value, onChange}) {
  const {sheetName, formatValue} = PICKERS[kind];
  const label = formatValue(value);

  async function chooseValue() {
    Keyboard.dismiss();
    const result = await showSheet(sheetName, {
      title,
      [kind]: value,
      isRequired: true,
    });
    if (result) {
      onChange(result[kind]);
    }
  }

  return (
    <Chip
      label={label}
      aria-label={`${title}, ${label}`}
      onPress={chooseValue}
    />
  );
}

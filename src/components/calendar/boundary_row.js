import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {formatDate} from '../../i18n/formatting';
import {formatClockLabel} from './event_text';
import {Chip} from '../controls/chip';
import {Text} from '../controls/text';
import {showSheet} from '../sheets/show_sheet';

/** The start or end (`name`) of the event form. `onChange` receives the changed form values. */
export function BoundaryRow({name, values, error, onChange}) {
  const {t} = useTranslation();
  const dayField = `${name}Day`;
  const timeField = `${name}Time`;

  function renderChip(field, label, sheetName, valueName) {
    const title = t(`calendar.form.${field}`);
    async function chooseValue() {
      Keyboard.dismiss();
      const result = await showSheet(sheetName, {
        title,
        [valueName]: values[field],
        isRequired: true,
      });
      if (result) {
        onChange({[field]: result[valueName]});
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

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Text variant="rowLabel" style={styles.label}>
          {t(`calendar.form.${name}`)}
        </Text>
        {renderChip(
          dayField,
          formatDate(values[dayField], 'date'),
          'dayPicker',
          'day',
        )}
        {!values.isAllDay &&
          renderChip(
            timeField,
            formatClockLabel(values[timeField]),
            'timePicker',
            'time',
          )}
      </View>
      {Boolean(error) && (
        <Text
          variant="secondary"
          color="danger"
          role="alert"
          aria-live="polite"
          style={styles.error}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: 14, paddingVertical: 4},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  label: {flexGrow: 1},
  error: {paddingBottom: 8},
});

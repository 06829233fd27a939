import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FieldError} from '../controls/field_error';
import {Text} from '../controls/text';
import {PickerChip} from './picker_chip';

/** The start or end (`name`) of the event form. `onChange` receives the changed form values. */
export function BoundaryRow({name, values, error, onChange}) {
  const {t} = useTranslation();
  const dayField = `${name}Day`;
  const timeField = `${name}Time`;

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Text variant="rowLabel" style={styles.label}>
          {t(`calendar.form.${name}`)}
        </Text>
        <View style={styles.chips}>
          <PickerChip
            kind="day"
            title={t(`calendar.form.${dayField}`)}
            value={values[dayField]}
            onChange={day => onChange({[dayField]: day})}
          />
          {!values.isAllDay && (
            <PickerChip
              kind="time"
              title={t(`calendar.form.${timeField}`)}
              value={values[timeField]}
              onChange={time => onChange({[timeField]: time})}
            />
          )}
        </View>
      </View>
      <FieldError message={error} style={styles.error} />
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
  chips: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
  },
  error: {paddingBottom: 8},
});

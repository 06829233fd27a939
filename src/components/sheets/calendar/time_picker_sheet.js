import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {formatClockLabel} from '../../calendar/event_text';
import {Button} from '../../controls/button';
import {Text} from '../../controls/text';
import {Sheet, useCloseSheet} from '../sheet';
import {ChoiceGrid} from './choice_grid';

const MINUTE_STEP = 5;
const COLUMN_COUNTS = [6, 4, 3, 2];
const MIN_COLUMN_WIDTH = 60;

const listPaddedNumbers = (count, step) =>
  Array.from({length: count}, (_, index) =>
    String(index * step).padStart(2, '0'),
  );

/** `time` is 'HH:mm'. Resolves with {time}. */
export function TimePickerSheet({title, time: initialTime}) {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  const {fontScale, width} = useWindowDimensions();
  const [time, setTime] = useState(initialTime);
  const [hour, minute] = time.split(':');
  const columnCount =
    COLUMN_COUNTS.find(
      count => width / fontScale >= count * MIN_COLUMN_WIDTH,
    ) ?? COLUMN_COUNTS.at(-1);
  const minutes = new Set([
    ...listPaddedNumbers(60 / MINUTE_STEP, MINUTE_STEP),
    initialTime.slice(3),
  ]);
  return (
    <Sheet
      title={title}
      footer={
        <Button
          label={t('calendar.picker.setTime', {time: formatClockLabel(time)})}
          onPress={() => closeSheet({time})}
        />
      }>
      <Text variant="label" color="textSecondary">
        {t('calendar.picker.hour')}
      </Text>
      <ChoiceGrid
        label={t('calendar.picker.hour')}
        options={listPaddedNumbers(24, 1).map(value => ({
          value,
          label: formatClockLabel(`${value}:00`, 'hour'),
        }))}
        value={hour}
        columnCount={columnCount}
        onChange={value => setTime(`${value}:${minute}`)}
      />
      <Text variant="label" color="textSecondary">
        {t('calendar.picker.minute')}
      </Text>
      <ChoiceGrid
        label={t('calendar.picker.minute')}
        options={[...minutes]
          .sort()
          .map(value => ({value, label: `:${value}`}))}
        value={minute}
        columnCount={columnCount}
        onChange={value => setTime(`${hour}:${value}`)}
      />
    </Sheet>
  );
}

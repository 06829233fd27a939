import {formatDate} from '../../i18n/formatting';
import {Text} from '../controls/text';

/** The year, or the month with its year dimmed, in the order of the language. */
export function PeriodTitle({day, unit}) {
  const year = formatDate(day, 'year');
  if (unit === 'year') {
    return year;
  }
  return formatDate(day, 'monthYear')
    .split(year)
    .map((text, index) => (
      <Text key={index} variant="screenTitle">
        {index > 0 && (
          <Text variant="screenTitle" color="textSecondary">
            {year}
          </Text>
        )}
        {text}
      </Text>
    ));
}

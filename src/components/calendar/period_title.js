import {formatDate} from '../../i18n/formatting';
import {capitalizeText} from '../../utils/capitalization';
import {Text} from '../controls/text';

/** The year, or the month with the rest of its date dimmed, in the order of the language. */
export function PeriodTitle({day, unit}) {
  if (unit === 'year') {
    return formatDate(day, 'year');
  }
  const title = capitalizeText(formatDate(day, 'monthYear'));
  const month = formatDate(day, 'month').toLowerCase();
  const start = title.toLowerCase().indexOf(month);
  if (start === -1) {
    return title;
  }
  const end = start + month.length;
  return (
    <Text variant="screenTitle" color="textSecondary">
      {title.slice(0, start)}
      <Text variant="screenTitle">{title.slice(start, end)}</Text>
      {title.slice(end)}
    </Text>
  );
}

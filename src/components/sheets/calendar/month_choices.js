import {formatDate} from '../../../i18n/formatting';
import {getPeriodRange, listMonths} from '../../../utils/calendar_periods';
import {capitalizeText} from '../../../utils/capitalization';
import {ChoiceGrid} from './choice_grid';

/** The twelve months of the year that contains the day `month`. */
export function MonthChoices({month, onSelect}) {
  return (
    <ChoiceGrid
      label={formatDate(month, 'year')}
      options={listMonths(getPeriodRange(month, 'year')).map(value => ({
        value,
        label: capitalizeText(formatDate(value, 'month')),
      }))}
      value={getPeriodRange(month, 'month').startDay}
      columnCount={2}
      onChange={onSelect}
    />
  );
}

import {getToday} from '../../utils/dates';
import {useClockValue} from './use_clock_value';

/** Returns today as 'YYYY-MM-DD', following midnight and time zone changes. */
export const useToday = () => useClockValue(getToday);

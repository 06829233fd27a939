import {useDayChange} from '../calendar/use_day_change';
import {useStore} from './use_store';

/**
 * Returns `placeOnDay({id, dayDate}, day?)`, which asks for the day unless one
 * is given, stores it, and shows the outcome in a toast.
 */
export function usePlaceOnDay() {
  const {calendar} = useStore();
  const {changeDay, chooseDay} = useDayChange();
  return function placeOnDay({id, dayDate}, day) {
    const target = {
      day: dayDate ?? null,
      setDay: nextDay => calendar.setDocumentDay(id, nextDay),
    };
    return day ? changeDay(target, day) : chooseDay(target);
  };
}

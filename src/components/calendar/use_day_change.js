import {useTranslation} from 'react-i18next';
import {formatShortDate} from '../../i18n/formatting';
import {useSafeAction} from '../hooks/use_safe_action';
import {useStore} from '../hooks/use_store';
import {showSheet} from '../sheets/show_sheet';

/**
 * Changes the day of a target, {day, setDay(day)}, and offers Undo, for which
 * `setDay` resolves with the previous day.
 * `changeDay(target, day)` sets it; `chooseDay(target)` asks for it first.
 */
export function useDayChange() {
  const {t} = useTranslation();
  const {toast} = useStore();
  const runAction = useSafeAction();

  function changeDay(target, day) {
    return runAction(async () => {
      const previousDay = await target.setDay(day);
      toast.show({
        message: day
          ? t('calendar.entry.placed', {date: formatShortDate(day)})
          : t('calendar.entry.removed'),
        action: {
          label: t('common.undo'),
          onPress: () => target.setDay(previousDay),
        },
      });
    });
  }

  async function chooseDay(target) {
    const result = await showSheet('dayPicker', {
      day: target.day,
      title: t('calendar.picker.placeOnDay'),
    });
    if (result && result.day !== target.day) {
      await changeDay(target, result.day);
    }
  }

  return {changeDay, chooseDay};
}

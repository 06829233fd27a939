import {useTranslation} from 'react-i18next';
import {IconButton} from '../controls/icon_button';

/** The Previous and Next buttons of a `unit`: year, month or day. */
export function PeriodButtons({unit, onPage}) {
  const {t} = useTranslation();
  return (
    <>
      <IconButton
        icon="chevron-left"
        label={t(`calendar.previous.${unit}`)}
        onPress={() => onPage(-1)}
      />
      <IconButton
        icon="chevron-right"
        label={t(`calendar.next.${unit}`)}
        onPress={() => onPage(1)}
      />
    </>
  );
}

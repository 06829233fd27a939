import {useTranslation} from 'react-i18next';
import {CountCard} from '../../components/controls/count_card';

/** A row for each key of `icons` whose count is not zero, and always for the first. */
export function CountRows({counts, icons, keyPrefix}) {
  const {t} = useTranslation('translation', {keyPrefix});
  return (
    <CountCard
      rows={Object.entries(icons).map(([name, icon], index) => ({
        icon,
        title: t(name),
        count: counts[name],
        showsZero: index === 0,
      }))}
    />
  );
}

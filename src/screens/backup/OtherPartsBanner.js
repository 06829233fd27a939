import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/controls/banner';

export const hasOtherParts = parts => parts.length < parts[0].count;

/** Names the chosen `parts` of a backup, unless they are all of it. */
export function OtherPartsBanner({parts}) {
  const {t} = useTranslation();
  return (
    hasOtherParts(parts) && (
      <Banner
        icon="archive"
        title={t('backup.parts.chosen', {
          count: parts.length,
          numbers: parts.map(part => part.number).join(', '),
          partCount: parts[0].count,
        })}
        message={t('backup.parts.others')}
      />
    )
  );
}

import {useTranslation} from 'react-i18next';
import {Card} from '../../components/controls/card';
import {Row} from '../../components/controls/row';
import {formatNumber} from '../../i18n/formatting';

/** A row for each key of `icons` whose count is not zero, and always for the first. */
export function CountRows({counts, icons, keyPrefix}) {
  const {t} = useTranslation('translation', {keyPrefix});
  return (
    <Card>
      {Object.keys(icons)
        .filter((name, index) => index === 0 || counts[name] > 0)
        .map(name => (
          <Row
            key={name}
            accessible
            aria-label={`${t(name)}, ${counts[name]}`}
            icon={icons[name]}
            title={t(name)}
            value={formatNumber(counts[name])}
          />
        ))}
    </Card>
  );
}

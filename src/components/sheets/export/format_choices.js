import {useTranslation} from 'react-i18next';
import {getPaperSize} from '../../../formats/print/paper_sizes';
import {Card} from '../../controls/card';
import {Row} from '../../controls/row';
import {useServices} from '../../hooks/use_services';
import {FormatTile} from './format_tile';

export function FormatChoices({onChoose}) {
  const {t} = useTranslation();
  const {locale} = useServices();
  const paperSize = getPaperSize(locale.getPreferences().regionCode);
  const descriptions = {
    pdf: t(`exporter.pdf.description.${paperSize.name}`),
    zip: t('exporter.zip.description'),
  };
  return (
    <Card>
      {Object.entries(descriptions).map(([format, description]) => (
        <Row
          key={format}
          leading={<FormatTile format={format} />}
          title={t(`exporter.${format}.title`)}
          subtitle={description}
          aria-label={t(`exporter.${format}.title`)}
          accessibilityHint={description}
          hasChevron
          onPress={() => onChoose(format)}
        />
      ))}
    </Card>
  );
}

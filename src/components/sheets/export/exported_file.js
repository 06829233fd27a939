import {useTranslation} from 'react-i18next';
import {formatFileSize} from '../../../i18n/formatting';
import {Banner} from '../../controls/banner';
import {Button} from '../../controls/button';
import {Card} from '../../controls/card';
import {Icon} from '../../controls/icon';
import {Row} from '../../controls/row';
import {useAnnouncement} from '../../hooks/use_announcement';
import {FormatTile} from './format_tile';

export function ExportedFile({format, file, onShare, onSave}) {
  const {t} = useTranslation();
  const status = t('exporter.ready', {size: formatFileSize(file.sizeBytes)});
  useAnnouncement(status);
  return (
    <>
      <Card>
        <Row
          accessible
          aria-live="polite"
          leading={<FormatTile format={format} />}
          title={file.fileName}
          subtitle={status}
          numberOfLines={2}
          trailing={<Icon name="circle-check" color="success" />}
        />
      </Card>
      {file.missingAttachmentCount > 0 && (
        <Banner
          title={t('exporter.missingAttachments', {
            count: file.missingAttachmentCount,
          })}
        />
      )}
      {file.hasUnsavedChanges && (
        <Banner title={t('exporter.unsavedChanges')} />
      )}
      <Button
        icon="share"
        label={t(`exporter.${format}.share`)}
        onPress={onShare}
      />
      <Button
        variant="secondary"
        icon="download"
        label={t('exporter.saveToFiles')}
        onPress={onSave}
      />
    </>
  );
}

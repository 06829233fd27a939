import {useTranslation} from 'react-i18next';
import {Banner} from '../../controls/banner';
import {useStore} from '../../hooks/use_store';
import {Sheet, useCloseSheet} from '../sheet';
import {ExportProgress} from './export_progress';
import {ExportedFile} from './exported_file';
import {FormatChoices} from './format_choices';
import {useExport} from './use_export';

export function ExportSheet({documentId}) {
  const {t} = useTranslation();
  const {toast} = useStore();
  const closeSheet = useCloseSheet();
  const {state, startExport, cancelExport, shareFile, saveFile} =
    useExport(documentId);
  const {format, fraction, file, errorMessage} = state;

  async function saveAndClose() {
    if (await saveFile(file)) {
      closeSheet();
      toast.show({message: t('exporter.saved')});
    }
  }

  return (
    <Sheet title={t('exporter.title')}>
      {Boolean(errorMessage) && <Banner tone="danger" title={errorMessage} />}
      {!format && <FormatChoices onChoose={startExport} />}
      {format && !file && (
        <ExportProgress
          format={format}
          fraction={fraction}
          onCancel={cancelExport}
        />
      )}
      {file && (
        <ExportedFile
          format={format}
          file={file}
          onShare={() => shareFile(file)}
          onSave={saveAndClose}
        />
      )}
    </Sheet>
  );
}

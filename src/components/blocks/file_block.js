import {useTranslation} from 'react-i18next';
import {formatFileSize} from '../../i18n/formatting';
import {getFileExtension} from '../../utils/attachment_paths';
import {useSafeAction} from '../hooks/use_safe_action';
import {useServices} from '../hooks/use_services';
import {EmbedCard} from './embed_card';
import {MissingAttachment} from './missing_attachment';
import {useAttachment} from './use_attachment';

const TINT_INDEX = 5;

const describeFile = ({fileName, sizeBytes}) =>
  [getFileExtension(fileName).toUpperCase(), formatFileSize(sizeBytes)]
    .filter(Boolean)
    .join(' · ');

export function FileBlock({block, onLongPress}) {
  const {t} = useTranslation();
  const {fileViewer} = useServices();
  const runAction = useSafeAction();
  const {attachmentId, text: fileName} = block.content;
  const {attachment, isMissing} = useAttachment(attachmentId);

  if (isMissing) {
    return (
      <MissingAttachment
        icon="file-x"
        title={fileName}
        onLongPress={onLongPress}
      />
    );
  }
  const openFile = () =>
    runAction(
      () =>
        fileViewer.openFile({
          path: attachment.path,
          mime: attachment.mime,
          fileName,
        }),
      t('blocks.file.openFailed', {fileName}),
    );
  return (
    <EmbedCard
      icon="paperclip"
      tintIndex={TINT_INDEX}
      title={fileName}
      subtitle={attachment && describeFile(attachment)}
      onPress={attachment && openFile}
      onLongPress={onLongPress}
    />
  );
}

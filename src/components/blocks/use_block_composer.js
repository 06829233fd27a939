import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {formatFileSize} from '../../i18n/formatting';
import {isStorageFullError} from '../../utils/errors';
import {FileTooLargeError} from '../../utils/file_size_limit';
import {useStore} from '../hooks/use_store';
import {showSheet} from '../sheets/show_sheet';
import {navigateForResult} from './route_results';

// Each function resolves with the new content fields, or a nullish value on cancel.
const COMPOSERS = {
  image: ({attachments, documentId, content, t}) =>
    content
      ? showSheet('blockLabel', {
          title: t('blocks.image.editTitle'),
          label: t('blocks.image.caption'),
          text: content.text,
        })
      : attachments.attachImage(documentId),
  file: ({attachments, documentId, content, t}) =>
    content
      ? showSheet('blockLabel', {
          title: t('blocks.file.editTitle'),
          label: t('blocks.file.name'),
          text: content.text,
          requiredMessage: t('blocks.file.nameRequired'),
        })
      : attachments.attachFile(documentId),
  drawing: ({navigation, documentId, content, draft, onDraftChange}) =>
    navigateForResult(
      navigation,
      'Drawing',
      {documentId, strokes: content?.strokes ?? [], draft},
      onDraftChange,
    ),
  formula: ({navigation, content, draft, onDraftChange}) =>
    navigateForResult(
      navigation,
      'FormulaEditor',
      {latex: content?.text ?? '', draft},
      onDraftChange,
    ),
  docLink: async ({documentId}) => {
    const target = await showSheet('documentPicker', {excludedId: documentId});
    return target && {targetId: target.id, text: target.displayTitle};
  },
  webCard: ({content}) => showSheet('webCard', {content}),
};

function describeFailure(error, t) {
  if (error instanceof FileTooLargeError) {
    return t('blocks.attachment.tooLarge', {
      maxSize: formatFileSize(error.maxBytes),
    });
  }
  if (error.code === 'permission') {
    return t('blocks.attachment.photosDenied');
  }
  return t(
    isStorageFullError(error)
      ? 'common.storageFull'
      : 'blocks.attachment.failed',
  );
}

/**
 * Returns `composeBlock({type, documentId, content?, draft?, onDraftChange})`,
 * which creates an embed or edits the one with `content`. It resolves with
 * `{type, content}`, which the caller stores, or with null after a cancel or a
 * failure, which is shown here. A drawing or formula resumes from `draft`, the
 * last value that it gave `onDraftChange`.
 */
export function useBlockComposer() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {attachments, toast} = useStore();
  return useCallback(
    async ({type, ...request}) => {
      try {
        const context = {attachments, navigation, t};
        const fields = await COMPOSERS[type]({...context, ...request});
        return fields ? {type, content: {...request.content, ...fields}} : null;
      } catch (error) {
        toast.show({message: describeFailure(error, t)});
        return null;
      }
    },
    [attachments, navigation, t, toast],
  );
}

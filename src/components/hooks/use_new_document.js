import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useDocumentLimit} from './use_document_limit';
import {useSafeAction} from './use_safe_action';
import {useStore} from './use_store';

/**
 * Returns `openNewDocument(fields?)`, which creates a document (with folderId,
 * tags or dayDate) and opens it, through the Paywall at the free limit.
 */
export function useNewDocument() {
  const navigation = useNavigation();
  const {documents} = useStore();
  const runWithinLimit = useDocumentLimit();
  const runAction = useSafeAction();
  const isCreating = useRef(false);

  return async function openNewDocument(fields) {
    if (isCreating.current) {
      return;
    }
    isCreating.current = true;
    await runAction(() =>
      runWithinLimit(async () => {
        const document = await documents.createDocument(fields);
        navigation.navigate('Editor', {documentId: document.id});
      }),
    );
    isCreating.current = false;
  };
}

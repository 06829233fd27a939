import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useEffect, useRef, useState} from 'react';
import {MissingDocument} from '../../components/blocks/missing_document';
import {QueryPlaceholder} from '../../components/controls/query_placeholder';
import {ScreenHeader} from '../../components/header/screen_header';
import {useStore} from '../../components/hooks/use_store';
import {Screen} from '../../components/layout/screen';
import {useDocumentActions} from '../../components/library/use_document_actions';
import {i18n} from '../../i18n/i18n';
import {EditorPage} from './EditorPage';

function useEditorSession(documentId, isPartial) {
  const {editor, toast} = useStore();
  const [session, setSession] = useState(null);
  useEffect(() => {
    const opened = editor.openSession(documentId, {isPartial});
    setSession(opened);
    return () => {
      editor.closeSession(opened).then(isSaved => {
        if (!isSaved) {
          toast.show({message: i18n.t('editor.saveFailed.afterClosing')});
        }
      });
    };
  }, [documentId, editor, isPartial, toast]);
  return session?.documentId === documentId ? session : null;
}

export const EditorScreen = observer(function EditorScreen({
  navigation,
  route,
}) {
  const {documentId, blockId} = route.params;
  const {moveToTrash} = useDocumentActions();
  const session = useEditorSession(documentId, !blockId);
  const isFocused = useIsFocused();
  const isDeleting = useRef(false);
  const status = session?.status ?? 'loading';

  useEffect(() => {
    if (status === 'trashed' && isFocused && !isDeleting.current) {
      navigation.replace('Reader', {documentId});
    }
  }, [documentId, isFocused, navigation, status]);

  async function deleteDocument(document) {
    isDeleting.current = true;
    if ((await moveToTrash(document)) && navigation.isFocused()) {
      navigation.goBack();
    } else {
      isDeleting.current = false;
    }
  }

  if (status === 'ready') {
    return (
      <Screen>
        <EditorPage
          key={documentId}
          session={session}
          openedBlockId={blockId}
          onDelete={deleteDocument}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader />
      {status === 'missing' ? (
        <MissingDocument />
      ) : (
        <QueryPlaceholder
          query={{error: status === 'failed', reload: () => session.load()}}
        />
      )}
    </Screen>
  );
});

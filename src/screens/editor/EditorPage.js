import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {BlockList} from '../../components/editor/block_list';
import {EditorHeader} from '../../components/editor/editor_header';
import {SaveFailureBanner} from '../../components/editor/save_failure_banner';
import {useComposerRecovery} from '../../components/editor/use_composer_recovery';
import {useEditorActions} from '../../components/editor/use_editor_actions';
import {useEditorNotices} from '../../components/editor/use_editor_notices';
import {useKeyCommand} from '../../components/hooks/use_key_command';
import {EditorBar} from '../../components/keyboard/editor_bar';
import {TITLE_ID} from '../../editor/block_sequence';
import {createCaret} from '../../editor/changes';

/** The Editor once its document has loaded. */
export function EditorPage({session, openedBlockId, onDelete}) {
  const navigation = useNavigation();
  const actions = useEditorActions(session);
  const [barHeight, setBarHeight] = useState(0);
  const isFocused = useIsFocused();
  useEditorNotices(session, actions);
  useComposerRecovery(session, actions);
  useKeyCommand('undo', session.undo, isFocused);
  useKeyCommand('redo', session.redo, isFocused);

  useEffect(() => {
    if (session.isBlank) {
      session.view.requestCaret(createCaret(TITLE_ID, 0));
    }
  }, [session]);

  useEffect(
    () =>
      navigation.addListener('blur', () => {
        session.view.releaseFocus();
        session.view.clearRange();
        session.saver.flush();
      }),
    [navigation, session],
  );

  return (
    <>
      <EditorHeader session={session} actions={actions} onDelete={onDelete} />
      <SaveFailureBanner saver={session.saver} />
      <BlockList
        session={session}
        actions={actions}
        openedBlockId={openedBlockId}
        barHeight={barHeight}
      />
      <EditorBar
        session={session}
        actions={actions}
        onHeightChange={setBarHeight}
      />
    </>
  );
}

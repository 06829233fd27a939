import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useSafeAction} from '../hooks/use_safe_action';
import {useStore} from '../hooks/use_store';

/** Reopens, once, the drawing or formula that was unfinished when the system ended the app. */
export function useComposerRecovery(session, actions) {
  const navigation = useNavigation();
  const {blocks} = useStore();
  const runAction = useSafeAction();
  const hasStarted = useRef(false);

  useEffect(() => {
    if (hasStarted.current) {
      return;
    }
    hasStarted.current = true;
    runAction(async () => {
      const draft = await blocks.getComposerDraft(session.documentId);
      if (draft) {
        // The flush waits for the blocks beyond the first screen.
        await session.saver.flush();
        if (navigation.isFocused()) {
          await actions.openComposer(draft);
        }
      }
    });
  }, [actions, blocks, navigation, runAction, session]);
}

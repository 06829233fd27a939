import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {TITLE_ID} from '../../editor/block_sequence';
import {TYPOGRAPHY} from '../../theme/tokens';
import {useTheme} from '../hooks/use_theme';
import {EditorInput} from './editor_input';
import {useComputed} from './use_computed';

const PLACEHOLDER_ALPHA = 'B8';

const isTitleFocused = ({view}) => view.focusedId === TITLE_ID;

export const EditorTitle = observer(function EditorTitle({session}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const block = session.view.getBlock(TITLE_ID);
  return (
    <EditorInput
      session={session}
      block={block}
      isFocused={useComputed(isTitleFocused, session)}
      textStyle={[TYPOGRAPHY.documentTitle, {color: colors.text}]}
      aria-label={t('editor.title')}
      placeholder={t('editor.title')}
      placeholderTextColor={colors.textSecondary + PLACEHOLDER_ALPHA}>
      {block.content.text}
    </EditorInput>
  );
});

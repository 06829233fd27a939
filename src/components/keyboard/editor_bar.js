import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {CONTENT_COLUMN, RADIUS} from '../../theme/tokens';
import {useSlashChooser} from '../editor/use_slash_chooser';
import {useBottomInset} from '../hooks/use_bottom_inset';
import {createStyles} from '../hooks/use_theme';
import {HistoryButtons} from './history_buttons';
import {KeyboardToolbar} from './keyboard_toolbar';
import {SelectionToolbar} from './selection_toolbar';
import {SlashChooser} from './slash_chooser';
import {ToolbarButton} from './toolbar_button';

/**
 * The bottom of the Editor: a bar attached to the keyboard while writing or
 * selecting, else a floating Add button. `onHeightChange` gets the bar's height.
 */
export const EditorBar = observer(function EditorBar({
  session,
  actions,
  onHeightChange,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const {hasFocus, range} = session.view;
  const chooser = useSlashChooser(session, actions);

  if (!hasFocus && !range) {
    return (
      <View style={[styles.floatingBar, {bottom: bottomInset + 16}]}>
        {(session.canUndo || session.canRedo) && (
          <HistoryButtons session={session} />
        )}
        <ToolbarButton
          isPrimary
          icon="plus"
          label={t('editor.addBlock')}
          onPress={() => actions.addBlock()}
        />
      </View>
    );
  }

  return (
    <KeyboardStickyView
      offset={{opened: bottomInset}}
      style={[styles.bar, {paddingBottom: bottomInset}]}>
      <View
        style={styles.column}
        onLayout={({nativeEvent}) => onHeightChange(nativeEvent.layout.height)}>
        {range && <SelectionToolbar session={session} actions={actions} />}
        {chooser && <SlashChooser session={session} {...chooser} />}
        {hasFocus && !chooser && (
          <KeyboardToolbar session={session} actions={actions} />
        )}
      </View>
    </KeyboardStickyView>
  );
});

const useStyles = createStyles(({colors}) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  column: {...CONTENT_COLUMN, maxWidth: 800, paddingHorizontal: 0},
  floatingBar: {
    position: 'absolute',
    right: 16,
    flexDirection: 'row',
    padding: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

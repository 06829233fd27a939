import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BlockMenuButton} from '../editor/block_menu_button';
import {FormatButtons} from './format_buttons';
import {HistoryButtons} from './history_buttons';
import {ToolbarButton} from './toolbar_button';
import {ToolbarScroller} from './toolbar_scroller';

export function KeyboardToolbar({session, actions}) {
  const {t} = useTranslation();
  return (
    <View role="toolbar" style={styles.toolbar}>
      <ToolbarButton
        isPrimary
        icon="plus"
        label={t('editor.addBlock')}
        onPress={() => actions.addBlock()}
      />
      <ToolbarScroller>
        <FormatButtons session={session} actions={actions} />
      </ToolbarScroller>
      <HistoryButtons session={session} />
      <BlockMenuButton session={session} actions={actions} />
      <ToolbarButton
        icon="keyboard-off"
        color="textSecondary"
        label={t('editor.toolbar.hideKeyboard')}
        onPress={actions.hideKeyboard}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 2,
  },
});

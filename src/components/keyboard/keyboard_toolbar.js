import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {BlockMenuButton} from '../editor/block_menu_button';
import {createStyles} from '../hooks/use_theme';
import {FormatButtons} from './format_buttons';
import {HistoryButtons} from './history_buttons';
import {ToolbarButton} from './toolbar_button';

export function KeyboardToolbar({session, actions}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View role="toolbar" style={styles.toolbar}>
      <ToolbarButton
        isPrimary
        icon="plus"
        label={t('editor.addBlock')}
        onPress={() => actions.addBlock()}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.formats}>
        <FormatButtons session={session} actions={actions} />
      </ScrollView>
      <View style={styles.divider} />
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

const useStyles = createStyles(({colors}) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 2,
  },
  formats: {flex: 1},
  divider: {width: 1, height: 24, backgroundColor: colors.border},
}));

import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_TARGET} from '../../theme/tokens';
import {Avatar} from '../controls/avatar';
import {IconButton} from '../controls/icon_button';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {useHeaderHeight} from '../header/use_header_height';
import {useNewDocument} from '../hooks/use_new_document';
import {useStore} from '../hooks/use_store';
import {showScreen} from '../layout/navigation_ref';

/** The profile, which opens Settings, and New document, which files it in `folderId`. */
export const SidebarHeader = observer(function SidebarHeader({
  folderId,
  isSelected,
}) {
  const {t} = useTranslation();
  const {settings} = useStore();
  const minHeight = useHeaderHeight();
  const openNewDocument = useNewDocument();
  return (
    <View style={[styles.header, {minHeight}]}>
      <Touchable
        aria-label={t('common.settings')}
        aria-selected={isSelected}
        onPress={() => showScreen('Settings')}
        style={styles.profile}>
        <Avatar />
        <Text
          variant="rowTitle"
          color={isSelected ? 'accent' : 'text'}
          numberOfLines={1}
          style={styles.name}>
          {settings.name}
        </Text>
      </Touchable>
      <IconButton
        icon="square-pen"
        label={t('common.newDocument')}
        onPress={() => openNewDocument({folderId})}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: 10,
  },
  profile: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  name: {flex: 1},
});

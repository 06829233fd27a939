import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CONTENT_COLUMN} from '../../theme/tokens';
import {Avatar} from '../controls/avatar';
import {ICON_TARGET_STYLE} from '../controls/icon_button';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {useWideLayout} from '../hooks/use_wide_layout';

/**
 * The top of a tab: the avatar (which the sidebar holds on wide windows),
 * `actions`, the large `title` with an optional `accessory` beside it, and
 * `children` as the filter bar.
 */
export function TabHeader({title, accessory, actions, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isWide = useWideLayout();
  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        {!isWide && (
          <Touchable
            aria-label={t('common.settings')}
            onPress={() => navigation.navigate('Settings')}
            style={styles.avatar}>
            <Avatar />
          </Touchable>
        )}
        <View style={styles.actions}>{actions}</View>
      </View>
      {Boolean(title) && (
        <View style={styles.titleRow}>
          <Text
            variant="screenTitle"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            style={styles.title}>
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: CONTENT_COLUMN,
  bar: {minHeight: 52, flexDirection: 'row', alignItems: 'center'},
  avatar: {...ICON_TARGET_STYLE, marginLeft: -5},
  actions: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    alignItems: 'center',
    marginRight: -11,
  },
  titleRow: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  title: {flex: 1},
});

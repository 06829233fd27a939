import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CONTENT_COLUMN, MIN_TOUCH_TARGET} from '../../theme/tokens';
import {Avatar} from '../controls/avatar';
import {ICON_TARGET_STYLE} from '../controls/icon_button';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {useWideLayout} from '../hooks/use_wide_layout';
import {useHeaderHeight} from './use_header_height';

const UNTITLED_BAR_HEIGHT = 16;

/**
 * The top of a tab: the avatar, `actions`, the large `title` with an optional
 * `accessory` beside it, and `children` as the filter bar. On a wide window the
 * sidebar holds the avatar, and the title takes its position.
 */
export function TabHeader({title, accessory, actions, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isWide = useWideLayout();
  const headerHeight = useHeaderHeight();
  const minHeight = isWide && !title ? UNTITLED_BAR_HEIGHT : headerHeight;
  const titleRow = Boolean(title) && (
    <View style={[styles.titleRow, isWide && styles.wideTitleRow]}>
      <Text
        variant="screenTitle"
        role="heading"
        numberOfLines={2}
        style={styles.title}>
        {title}
      </Text>
      {accessory}
    </View>
  );
  return (
    <View style={styles.header}>
      <View style={[styles.bar, {minHeight}]}>
        {isWide ? (
          titleRow
        ) : (
          <Touchable
            aria-label={t('common.settings')}
            onPress={() => navigation.navigate('Settings')}
            style={styles.avatar}>
            <Avatar />
          </Touchable>
        )}
        <View style={styles.actions}>{actions}</View>
      </View>
      {!isWide && titleRow}
      {children}
    </View>
  );
}

const BAR = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'space-between',
  gap: 8,
};

const styles = StyleSheet.create({
  header: CONTENT_COLUMN,
  bar: BAR,
  avatar: {...ICON_TARGET_STYLE, marginLeft: -5},
  actions: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -11,
  },
  titleRow: {...BAR, minHeight: MIN_TOUCH_TARGET},
  wideTitleRow: {flex: 1},
  title: {flex: 1},
});

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CONTENT_COLUMN, SCREEN_PADDING} from '../../theme/tokens';
import {IconButton} from '../controls/icon_button';
import {Text} from '../controls/text';
import {useWideLayout} from '../hooks/use_wide_layout';
import {useHeaderHeight} from './use_header_height';

/**
 * The bar of a pushed screen: Back, an optional title, and `children` as its
 * actions. Beside the sidebar, a titled bar joins the content column as a tab's
 * does, and a screen that the sidebar lists (`isInSidebar`) needs no Back.
 */
export function ScreenHeader({
  title,
  isInColumn = Boolean(title),
  isInSidebar = false,
  children,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isWide = useWideLayout();
  const minHeight = useHeaderHeight();
  const isLarge = isWide && isInColumn;
  return (
    <View style={[styles.bar, {minHeight}, isLarge && styles.columnBar]}>
      {!(isWide && isInSidebar) && (
        <IconButton
          icon="chevron-left"
          size={26}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
          style={isLarge && styles.columnBackButton}
        />
      )}
      <View style={styles.title}>
        {Boolean(title) && (
          <Text
            variant={isLarge ? 'screenTitle' : 'rowTitle'}
            role="heading"
            numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 4,
    paddingRight: 9,
  },

  columnBar: {...CONTENT_COLUMN, paddingLeft: SCREEN_PADDING},
  columnBackButton: {marginLeft: -16},
  title: {flex: 1},
});

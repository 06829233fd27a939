import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../controls/icon_button';
import {Text} from '../controls/text';

/** The bar of a pushed screen: Back, an optional title, and `children` as its actions. */
export function ScreenHeader({title, onBack, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-left"
        size={26}
        label={t('common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.title}>
        {Boolean(title) && (
          <Text variant="rowTitle" role="heading" numberOfLines={2}>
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
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 4,
    paddingRight: 9,
  },
  title: {flex: 1},
});

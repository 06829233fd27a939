import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../controls/button';
import {Text} from '../controls/text';

/** Cancel, a title and Done, above a screen that composes a block. */
export function ComposerHeader({title, isDoneDisabled, isBusy, onDone}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <Button
          variant="plainMuted"
          label={t('common.cancel')}
          isDisabled={isBusy}
          onPress={() => navigation.goBack()}
        />
      </View>
      <Text
        variant="rowTitle"
        role="heading"
        numberOfLines={1}
        style={styles.title}>
        {title}
      </Text>
      <View style={[styles.side, styles.trailingSide]}>
        <Button
          variant="plain"
          label={t('common.done')}
          isDisabled={isDoneDisabled}
          isBusy={isBusy}
          onPress={onDone}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 10,
  },
  // The buttons keep their width at large text sizes, and the title shrinks.
  side: {flexGrow: 1, minWidth: 104, alignItems: 'flex-start'},
  trailingSide: {alignItems: 'flex-end'},
  title: {flexShrink: 1},
});

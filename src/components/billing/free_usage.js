import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FREE_DOCUMENT_LIMIT} from '../../utils/limits';
import {ProgressBar} from '../controls/progress_bar';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {createStyles} from '../hooks/use_theme';
import {useDocumentUsage} from './use_document_usage';

/** The Settings row of a free user: the documents in use, leading to the Paywall. */
export function FreeUsage({isPurchasePending}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const usage = useDocumentUsage();
  const usedCount = usage?.documentCount ?? 0;
  const isOverLimit = usedCount > FREE_DOCUMENT_LIMIT;
  return (
    <Touchable
      onPress={() => navigation.navigate('Paywall')}
      pressedStyle={styles.pressed}
      style={styles.row}>
      <View style={styles.labels}>
        <Text variant="rowLabel">
          {usage &&
            t('billing.settings.usage', {
              used: usedCount,
              limit: FREE_DOCUMENT_LIMIT,
            })}
        </Text>
        <Text variant="rowTitle" color="accent">
          {t('billing.settings.seePlans')}
        </Text>
      </View>
      <View aria-hidden>
        <ProgressBar fraction={usedCount / FREE_DOCUMENT_LIMIT} />
      </View>
      {(isPurchasePending || isOverLimit) && (
        <Text variant="secondary" color="textSecondary">
          {isPurchasePending
            ? t('billing.settings.pending')
            : t('billing.settings.overLimit')}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {gap: 10, padding: 14},
  pressed: {backgroundColor: colors.surfaceMuted},
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
}));

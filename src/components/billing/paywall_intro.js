import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FREE_DOCUMENT_LIMIT} from '../../utils/limits';
import {Icon} from '../controls/icon';
import {Text} from '../controls/text';
import {useFitsHeight} from '../hooks/use_text_size';
import {PagesIllustration} from '../illustrations/pages_illustration';

const BENEFIT_ICONS = {
  unlimited: 'infinity',
  private: 'shield-check',
  keep: 'lock-open',
};

// Below this window height, the illustration would push Subscribe off the screen.
const MIN_ILLUSTRATED_HEIGHT = 800;

function getUsageKey(documentCount) {
  if (documentCount === FREE_DOCUMENT_LIMIT) {
    return 'full';
  }
  return documentCount < FREE_DOCUMENT_LIMIT ? 'partial' : 'exceeded';
}

export function PaywallIntro({usage, isPlanChange}) {
  const {t} = useTranslation();
  const hasIllustration = useFitsHeight(MIN_ILLUSTRATED_HEIGHT);
  const usageText =
    usage &&
    t(`billing.usage.${getUsageKey(usage.documentCount)}`, {
      used: usage.documentCount,
      limit: FREE_DOCUMENT_LIMIT,
    });
  return (
    <View style={styles.intro}>
      {hasIllustration && <PagesIllustration />}
      <Text variant="screenTitle" role="heading" style={styles.title}>
        {isPlanChange ? t('billing.changePlan') : t('billing.title')}
      </Text>
      <Text variant="rowLabel" color="textSecondary" style={styles.usage}>
        {isPlanChange ? t('billing.usage.subscribed') : usageText}
      </Text>
      <View style={styles.benefits}>
        {Object.entries(BENEFIT_ICONS).map(([key, icon]) => (
          <View key={key} style={styles.benefit}>
            <Icon name={icon} size={20} color="accent" />
            <Text variant="rowLabel" style={styles.benefitLabel}>
              {t(`billing.benefits.${key}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {alignItems: 'center'},
  title: {marginTop: 8, textAlign: 'center'},
  usage: {minHeight: 21, marginTop: 4, textAlign: 'center'},
  benefits: {maxWidth: '100%', gap: 10, marginTop: 18, marginBottom: 8},
  benefit: {flexDirection: 'row', alignItems: 'center', gap: 12},
  benefitLabel: {flexShrink: 1},
});

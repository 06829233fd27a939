import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatDate} from '../../i18n/formatting';
import {Card} from '../controls/card';
import {Row} from '../controls/row';
import {SectionHeader} from '../controls/section_header';
import {useSafeAction} from '../hooks/use_safe_action';
import {useServices} from '../hooks/use_services';
import {useStore} from '../hooks/use_store';
import {FreeUsage} from './free_usage';

/** The Subscription section of Settings, with the links to Terms and Privacy. */
export const SubscriptionSection = observer(function SubscriptionSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const runAction = useSafeAction();
  const {entitlement, isSubscribed, isPurchasePending} = useStore().billing;
  const {plan, expiresAt, wasEverActive} = entitlement;

  return (
    <>
      <SectionHeader title={t('billing.settings.title')} />
      <Card>
        {isSubscribed ? (
          <Row
            icon="infinity"
            title={t(`billing.plans.${plan}.status`)}
            subtitle={
              expiresAt > Date.now()
                ? t('billing.settings.paidThrough', {
                    date: formatDate(expiresAt, 'date'),
                  })
                : t('billing.benefits.unlimited')
            }
          />
        ) : (
          <FreeUsage isPurchasePending={isPurchasePending} />
        )}
        {isSubscribed && (
          <Row
            icon="repeat"
            title={t('billing.changePlan')}
            hasChevron
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        {wasEverActive && (
          <Row
            icon="credit-card"
            title={t('billing.settings.manage')}
            hasChevron
            onPress={() =>
              runAction(
                () => services.billing.manageSubscription(),
                t('billing.linkFailed'),
              )
            }
          />
        )}
      </Card>
      <Card style={styles.legalCard}>
        <Row
          icon="file-text"
          title={t('billing.terms.title')}
          hasChevron
          onPress={() => navigation.navigate('Terms')}
        />
        <Row
          icon="shield-check"
          title={t('billing.privacy.title')}
          hasChevron
          onPress={() => navigation.navigate('Privacy')}
        />
      </Card>
    </>
  );
});

const styles = StyleSheet.create({legalCard: {marginTop: 20}});

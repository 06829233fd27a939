import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PaywallIntro} from '../../components/billing/paywall_intro';
import {PaywallNotice} from '../../components/billing/paywall_notice';
import {PlanList} from '../../components/billing/plan_list';
import {RemoveExamplesButton} from '../../components/billing/remove_examples_button';
import {RenewalTerms} from '../../components/billing/renewal_terms';
import {useDocumentUsage} from '../../components/billing/use_document_usage';
import {usePaywallExit} from '../../components/billing/use_paywall_exit';
import {usePlans} from '../../components/billing/use_plans';
import {usePurchaseActions} from '../../components/billing/use_purchase_actions';
import {Button} from '../../components/controls/button';
import {IconButton} from '../../components/controls/icon_button';
import {useStore} from '../../components/hooks/use_store';
import {Screen} from '../../components/layout/screen';
import {ScrollContent} from '../../components/layout/scroll_content';

export const PaywallScreen = observer(function PaywallScreen({navigation}) {
  const {t} = useTranslation();

  const {activeOperation, entitlement, isSubscribed} = useStore().billing;
  const usage = useDocumentUsage();
  const {plans, errorCode, reloadPlans} = usePlans();
  const {notice, hasPurchased, startPurchase, startRestore} =
    usePurchaseActions();
  const {isOpenedForPlanChange} = usePaywallExit({usage, hasPurchased});
  const [chosenId, setChosenId] = useState(null);

  const currentId =
    isOpenedForPlanChange && isSubscribed ? entitlement.plan : null;
  const selectedId = chosenId ?? plans?.find(plan => plan.id !== currentId)?.id;

  return (
    <Screen>
      <IconButton
        icon="x"
        label={t('common.close')}
        onPress={() => navigation.goBack()}
        style={styles.close}
      />
      <ScrollContent bottomPadding={0} style={styles.content}>
        <PaywallIntro usage={usage} isPlanChange={isOpenedForPlanChange} />
        <PlanList
          plans={plans}
          errorCode={errorCode}
          selectedId={selectedId}
          currentId={currentId}
          onSelect={setChosenId}
        />
        <View style={styles.spacer} />
        {notice && <PaywallNotice notice={notice} />}
        <View>
          {errorCode ? (
            <Button
              label={t('common.retry')}
              icon="refresh-cw"
              onPress={reloadPlans}
            />
          ) : (
            <Button
              label={
                isOpenedForPlanChange
                  ? t('billing.changePlan')
                  : t('billing.subscribe')
              }
              isBusy={activeOperation === 'purchase'}
              isDisabled={!selectedId || activeOperation === 'restore'}
              onPress={() => startPurchase(selectedId)}
            />
          )}
          <Button
            variant="plain"
            label={t('billing.restore')}
            isBusy={activeOperation === 'restore'}
            isDisabled={activeOperation === 'purchase'}
            onPress={startRestore}
          />
          {!isSubscribed && usage?.exampleCount > 0 && <RemoveExamplesButton />}
          <RenewalTerms />
        </View>
      </ScrollContent>
    </Screen>
  );
});

const styles = StyleSheet.create({
  close: {alignSelf: 'flex-end', marginTop: 4, marginRight: 9},
  content: {maxWidth: 480, justifyContent: 'center', gap: 10},
  spacer: {flexGrow: 1, maxHeight: 80},
});

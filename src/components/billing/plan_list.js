import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../controls/banner';
import {Spinner} from '../controls/spinner';
import {PlanOption} from './plan_option';

/** The plans, or their loading or error state. */
export function PlanList({plans, errorCode, selectedId, currentId, onSelect}) {
  const {t} = useTranslation();
  if (errorCode) {
    return (
      <Banner
        tone="danger"
        title={t('billing.plansFailed')}
        message={t(`billing.notices.${errorCode}`)}
      />
    );
  }
  if (!plans) {
    return <Spinner style={styles.spinner} />;
  }
  return (
    <View role="radiogroup" style={styles.list}>
      {plans.map(plan => (
        <PlanOption
          key={plan.id}
          plan={plan}
          isSelected={plan.id === selectedId}
          isCurrent={plan.id === currentId}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: 10},
  // The height of two plans, so that nothing moves when they arrive.
  spinner: {flexGrow: 0, minHeight: 152},
});

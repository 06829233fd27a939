import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RADIUS} from '../../theme/tokens';
import {Icon} from '../controls/icon';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {createStyles} from '../hooks/use_theme';

export function PlanOption({plan, isSelected, isCurrent, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isCurrent}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}>
      <View style={[styles.radio, isSelected && styles.selectedRadio]}>
        {isSelected && (
          <Icon name="check" size={14} color="onAccent" strokeWidth={3} />
        )}
      </View>
      <View style={styles.content}>
        <View style={styles.labels}>
          <Text variant="rowTitle">{t(`billing.plans.${plan.id}.name`)}</Text>
          <Text variant="secondary" color="textSecondary">
            {isCurrent
              ? t('billing.currentPlan')
              : t(`billing.plans.${plan.id}.period`)}
          </Text>
        </View>
        <Text variant="heading2">{plan.price}</Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: {padding: 13, borderWidth: 2, borderColor: colors.accent},
  radio: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.textSecondary,
  },
  selectedRadio: {borderColor: colors.accent, backgroundColor: colors.accent},
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
  },
  labels: {flexGrow: 1, maxWidth: '100%', gap: 1},
}));

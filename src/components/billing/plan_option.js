import {useTranslation} from 'react-i18next';
import {RADIUS} from '../../theme/tokens';
import {Row} from '../controls/row';
import {SelectionMark} from '../controls/selection_mark';
import {Text} from '../controls/text';
import {createStyles} from '../hooks/use_theme';

export function PlanOption({plan, isSelected, isCurrent, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      accessible
      aria-disabled={isCurrent}
      leading={<SelectionMark isSelected={isSelected} />}
      title={t(`billing.plans.${plan.id}.name`)}
      subtitle={
        isCurrent
          ? t('billing.currentPlan')
          : t(`billing.plans.${plan.id}.period`)
      }
      value={<Text variant="heading2">{plan.price}</Text>}
      onPress={isCurrent ? undefined : onPress}
      style={[
        styles.option,
        isSelected && styles.selectedOption,
        isCurrent && styles.currentOption,
      ]}
    />
  );
}

const useStyles = createStyles(({colors}) => ({
  option: {
    paddingVertical: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  currentOption: {backgroundColor: colors.surfaceMuted},
  selectedOption: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
}));

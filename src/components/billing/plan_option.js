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
      disabled={isCurrent}
      leading={<SelectionMark isSelected={isSelected} />}
      title={t(`billing.plans.${plan.id}.name`)}
      subtitle={
        isCurrent
          ? t('billing.currentPlan')
          : t(`billing.plans.${plan.id}.period`)
      }
      value={<Text variant="heading2">{plan.price}</Text>}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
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
  selectedOption: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
}));

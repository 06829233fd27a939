import {useMemo} from 'react';
import {View} from 'react-native';
import {FONTS, RADIUS} from '../../theme/tokens';
import {Text} from '../controls/text';
import {useServices} from '../hooks/use_services';
import {createStyles, useTheme} from '../hooks/use_theme';
import {useBlockScale} from './block_scale';

const FONT_SIZE = 18;

/** Returns KaTeX's description of the fault in `latex`, or null. KaTeX loads on the first call. */
export const useFormulaError = latex =>
  useMemo(
    () => require('../../formats/formula').getFormulaError(latex),
    [latex],
  );

/** Typesets `latex`, or shows it as raw text in a red outline when it is invalid. */
export function FormulaView({latex}) {
  const {Formula} = useServices().components;
  const {colors} = useTheme();
  const styles = useStyles();
  const fontSize = FONT_SIZE * useBlockScale();
  const error = useFormulaError(latex);
  if (error === null) {
    return <Formula latex={latex} color={colors.text} fontSize={fontSize} />;
  }
  return (
    <View testID="invalid-formula" style={styles.invalidFrame}>
      <Text variant="secondary" style={styles.source}>
        {latex}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  invalidFrame: {
    padding: 12,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.danger,
  },
  source: {fontFamily: FONTS.monospace},
}));

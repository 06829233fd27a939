import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {FORMULA_SYMBOLS} from '../../editor/formula_symbols';
import {MIN_TOUCH_TARGET, RADIUS, SCREEN_PADDING} from '../../theme/tokens';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {createStyles} from '../hooks/use_theme';

export function FormulaSymbolBar({onInsert}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="toolbar"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}>
      {FORMULA_SYMBOLS.map(symbol => (
        <Touchable
          key={symbol.name}
          aria-label={t(`blocks.formula.symbols.${symbol.name}`)}
          onPress={() => onInsert(symbol)}
          style={styles.key}>
          <Text>{symbol.glyph}</Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({colors}) => ({
  bar: {flexGrow: 0, marginHorizontal: -SCREEN_PADDING},
  content: {gap: 6, paddingHorizontal: SCREEN_PADDING},
  key: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

import {View} from 'react-native';
import {CONTENT_COLUMN} from '../../theme/tokens';
import {useBottomInset} from '../hooks/use_bottom_inset';
import {createStyles} from '../hooks/use_theme';

/** The buttons of a step, fixed beneath its scrolling content. */
export function StepActions({children}) {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + 12;
  return (
    <View style={[styles.bar, {paddingBottom}]}>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  bar: {
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  buttons: {...CONTENT_COLUMN, maxWidth: 440, gap: 4},
}));

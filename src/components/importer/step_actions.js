import {View} from 'react-native';
import {SCREEN_PADDING} from '../../theme/tokens';
import {ButtonStack} from '../controls/button_stack';
import {useBottomInset} from '../hooks/use_bottom_inset';
import {createStyles} from '../hooks/use_theme';

/** The buttons of a step, fixed beneath its scrolling content. */
export function StepActions({children}) {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + 12;
  return (
    <View style={[styles.bar, {paddingBottom}]}>
      <ButtonStack>{children}</ButtonStack>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  bar: {
    paddingTop: 12,
    paddingHorizontal: SCREEN_PADDING,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));

import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles} from '../hooks/use_theme';
import {useWideLayout} from '../hooks/use_wide_layout';

/** A screen's background and its top and side safe areas. Content adds useBottomInset(). */
export function Screen({children, style}) {
  const styles = useStyles();
  const {top, left, right} = useSafeAreaInsets();
  // The sidebar already clears the left inset.
  const paddingLeft = useWideLayout() ? 0 : left;
  return (
    <View
      style={[
        styles.screen,
        {paddingTop: top, paddingLeft, paddingRight: right},
        style,
      ]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));

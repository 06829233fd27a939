import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles} from '../hooks/use_theme';

/** A screen's background and its top and side safe areas. Content adds useBottomInset(). */
export function Screen({children, style}) {
  const styles = useStyles();
  const {top, left, right} = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.screen,
        {paddingTop: top, paddingLeft: left, paddingRight: right},
        style,
      ]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));

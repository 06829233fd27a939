import {View} from 'react-native';
import {createStyles} from '../hooks/use_theme';

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({colors}) => ({
  divider: {height: 1, marginLeft: 14, backgroundColor: colors.border},
}));

import {Children, Fragment} from 'react';
import {View} from 'react-native';
import {RADIUS} from '../../theme/tokens';
import {createStyles} from '../hooks/use_theme';
import {Divider} from './divider';

/** A bordered surface with a divider between its children, usually Rows. */
export function Card({children, style}) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));

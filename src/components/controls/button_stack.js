import {StyleSheet, View} from 'react-native';

/** A screen's main buttons, in a centered column that stays narrow on a tablet. */
export function ButtonStack({children, style}) {
  return <View style={[styles.stack, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  stack: {width: '100%', maxWidth: 400, alignSelf: 'center', gap: 4},
});

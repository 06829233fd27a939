/**
 * Returns the props of a pressable whose long press belongs to a menu or a drag:
 * `actions` reach screen readers, and releasing the long press is no tap.
 */
export const getLongPressProps = actions => ({
  accessibilityActions: actions.map(({id, title}) => ({
    name: id,
    label: title,
  })),
  onAccessibilityAction: ({nativeEvent}) =>
    actions.find(({id}) => id === nativeEvent.actionName)?.onPress(),
  delayLongPress: 300,
  onLongPress: () => {},
});

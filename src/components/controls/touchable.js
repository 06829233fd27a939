import {Pressable, StyleSheet} from 'react-native';

/** A Pressable with the app's pressed and disabled states. Its role defaults to button. */
export function Touchable({
  style,
  pressedStyle = styles.pressed,
  disabled,
  ...props
}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      style={({pressed}) => [
        style,
        pressed && pressedStyle,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});

import {useEffect, useImperativeHandle, useRef} from 'react';
import {StyleSheet, Text, TextInput, View} from 'react-native';

// On a phone, a tap on a button leaves the input focused.
function keepFocus(event) {
  if (
    document.activeElement?.dataset.blockInput &&
    !event.target.closest('input, textarea')
  ) {
    event.preventDefault();
  }
}

document.addEventListener('mousedown', keepFocus, true);

/** A transparent textarea over the styled text, since a textarea has no children. */
export function BlockInput({
  ref,
  text,
  revision,
  isFocused,
  children,
  style,
  cursorColor,
  onKeyPress,
  onBlur,
  ...props
}) {
  const inputRef = useRef(null);
  useImperativeHandle(
    ref,
    () => ({
      focus: () => inputRef.current.focus({preventScroll: true}),
      setSelection: (start, end) =>
        inputRef.current.setSelectionRange(start, end),
    }),
    [],
  );

  // A textarea is slow to insert many lines, which the editor would remove again.
  const {onChangeText} = props;
  useEffect(() => {
    const input = inputRef.current;
    function handlePaste(event) {
      const pastedText = event.clipboardData.getData('text/plain');
      if (pastedText.includes('\n')) {
        event.preventDefault();
        onChangeText(
          input.value.slice(0, input.selectionStart) +
            pastedText +
            input.value.slice(input.selectionEnd),
        );
      }
    }
    input.addEventListener('paste', handlePaste);
    return () => input.removeEventListener('paste', handlePaste);
  }, [onChangeText]);

  function handleKeyPress(event) {
    const {selectionStart: start, selectionEnd: end} = event.target;
    if (event.key === 'Backspace' && !event.nativeEvent.isComposing) {
      props.onSelectionChange({nativeEvent: {selection: {start, end}}});
      // The browser would delete from the joined text, which renders first.
      if (end === 0) {
        event.preventDefault();
      }
      onKeyPress(event);
    }
  }

  // A phone's menu leaves the input focused; the preview's returns the focus on closing.
  function handleBlur({relatedTarget}) {
    if (!relatedTarget?.closest('[role=menu]')) {
      onBlur();
    }
  }

  return (
    <View>
      <Text aria-hidden style={style}>
        {children}
        {'\u200B'}
      </Text>
      <TextInput
        ref={inputRef}
        multiline
        value={text}
        dataSet={{blockInput: true, revision, isFocused}}
        {...props}
        onKeyPress={handleKeyPress}
        onBlur={handleBlur}
        style={[style, styles.input, {caretColor: cursorColor}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    ...StyleSheet.absoluteFillObject,
    contain: 'strict',
    color: 'transparent',
    overflow: 'hidden',
    outlineStyle: 'none',
    textDecorationLine: 'none',
  },
});

import {useImperativeHandle, useLayoutEffect, useRef, useState} from 'react';
import {Platform, Text, TextInput} from 'react-native';

// Beyond Latin, Greek, Cyrillic and punctuation, the system substitutes a font.
const SUBSTITUTED_CHARACTER = /[\u0530-\u1DFF\u2100-\uFFFF]/;

/**
 * iOS ignores a change of style alone in text that has a substituted font, such
 * as an emoji or kanji (`_textOf:equals:` in RCTTextInputComponentView). Returns
 * a key that remounts such an input, though never while `isFocused`.
 */
function useRestyleKey({text, style, hasInlineStyles, isFocused}) {
  const latestKey =
    Platform.OS === 'ios' && SUBSTITUTED_CHARACTER.test(text)
      ? JSON.stringify([style, hasInlineStyles && text])
      : '';
  const [key, setKey] = useState(latestKey);
  if (!isFocused && key !== latestKey) {
    setKey(latestKey);
  }
  return key;
}

/**
 * A multiline input that shows `text` through its styled `children`. Passing
 * `value` too would replace the text during IME composition.
 *
 * The native view takes its children only when they differ from the previous
 * render. An edit that was rejected, or that left `text` as it was (Enter on an
 * empty line), would therefore stay on screen; a new `revision` discards it.
 */
export function BlockInput({
  ref,
  text,
  revision,
  isFocused,
  children,
  ...props
}) {
  const inputRef = useRef(null);
  const appliedRevision = useRef(revision);
  const restyleKey = useRestyleKey({
    text,
    style: props.style,
    hasInlineStyles: typeof children !== 'string',
    isFocused,
  });
  useImperativeHandle(
    ref,
    () => ({
      focus: () => inputRef.current.focus(),
      setSelection: (start, end) => inputRef.current.setSelection(start, end),
    }),
    [],
  );

  // Empty children carry no attribute that could differ.
  useLayoutEffect(() => {
    if (revision !== appliedRevision.current && text === '') {
      inputRef.current.clear();
    }
    appliedRevision.current = revision;
  }, [revision, text]);

  // Without an offset no shadow is drawn, so this attribute only makes the children differ.
  const revisionStyle = {textShadowColor: `rgba(0, 0, ${revision % 256}, 0)`};

  return (
    <TextInput
      key={restyleKey}
      ref={inputRef}
      // On Android, focus() shows no keyboard for a view of the same commit.
      autoFocus={isFocused}
      multiline
      scrollEnabled={false}
      submitBehavior="newline"
      textAlignVertical="top"
      disableFullscreenUI
      smartInsertDelete={false}
      // A scroll that starts on the input must not focus it.
      rejectResponderTermination={false}
      importantForAutofill="no"
      {...props}>
      <Text style={revisionStyle}>{children}</Text>
    </TextInput>
  );
}

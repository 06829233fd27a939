import {useImperativeHandle, useLayoutEffect, useRef} from 'react';
import {Text, TextInput} from 'react-native';

/**
 * A multiline input that shows `text` through its styled `children`. Passing
 * `value` too would replace the text during IME composition.
 *
 * The native view takes its children only when they differ from the previous
 * render. An edit that was rejected, or that left `text` as it was (Enter on an
 * empty line), would therefore stay on screen; a new `revision` discards it.
 */
export function BlockInput({ref, text, revision, children, ...props}) {
  const inputRef = useRef(null);
  const appliedRevision = useRef(revision);
  useImperativeHandle(ref, () => inputRef.current, []);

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
      ref={inputRef}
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

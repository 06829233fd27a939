import {useImperativeHandle, useState} from 'react';
import {Text, TextInput} from 'react-native';

/**
 * Shows `text` as the input's value, so that queries and userEvent see it, and
 * the styled children beside it. `selection` is what setSelection last received.
 */
export function FakeBlockInput({ref, text, children, ...props}) {
  const [selection, setSelection] = useState();
  const {onFocus} = props;
  useImperativeHandle(
    ref,
    () => ({
      focus: onFocus,
      setSelection: (start, end) => setSelection({start, end}),
    }),
    [onFocus],
  );
  return (
    <>
      <Text>{children}</Text>
      <TextInput multiline value={text} selection={selection} {...props} />
    </>
  );
}

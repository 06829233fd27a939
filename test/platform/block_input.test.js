import {render, screen} from '@testing-library/react-native';
import {Platform, Text, TextInput} from 'react-native';
import {BlockInput} from '../../src/platform/block_input';

const createInput = (text, revision) => (
  <BlockInput aria-label="Text" text={text} revision={revision}>
    {text}
  </BlockInput>
);

const getChildStyle = () =>
  screen.getByLabelText('Text').props.children.props.style;

test('the text reaches the input through its children only', () => {
  render(createInput('바다', 0));

  expect(screen.getByLabelText('Text')).toHaveTextContent('바다');
  expect(screen.getByLabelText('Text').props.value).toBeUndefined();
});

test('a new revision makes equal text differ, so that the native view takes it', () => {
  render(createInput('Trip', 0));
  const initialStyle = getChildStyle();
  screen.rerender(createInput('Trip', 1));

  expect(getChildStyle()).not.toEqual(initialStyle);
});

test('empty text is cleared by command for a new revision only', () => {
  render(createInput('a', 0));
  const {clear} = screen.UNSAFE_getByType(TextInput).instance;
  screen.rerender(createInput('', 0));
  expect(clear).not.toHaveBeenCalled();

  screen.rerender(createInput('', 1));
  expect(clear).toHaveBeenCalledTimes(1);
});

test.each([
  ['🥑 Avocado', false, Platform.OS === 'ios'],
  ['抹茶', false, Platform.OS === 'ios'],
  ['抹茶', true, false],
  ['Crème — “ёж”', false, false],
])(
  'a new style for %s with isFocused %s remounts the input: %s',
  (text, isFocused, isRemounted) => {
    const createStyledInput = style => (
      <BlockInput aria-label="Text" {...{text, isFocused, style}} revision={0}>
        <Text>{text}</Text>
      </BlockInput>
    );
    render(createStyledInput({textDecorationLine: 'none'}));
    const input = screen.getByLabelText('Text');
    screen.rerender(createStyledInput({textDecorationLine: 'line-through'}));

    expect(screen.getByLabelText('Text') !== input).toBe(isRemounted);
  },
);

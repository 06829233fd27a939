import {render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {BlockInput} from '../../src/platform/block_input';

const createInput = (text, revision, ref) => (
  <BlockInput ref={ref} aria-label="Text" text={text} revision={revision}>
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
  const ref = createRef();
  render(createInput('a', 0, ref));
  screen.rerender(createInput('', 0, ref));
  expect(ref.current.clear).not.toHaveBeenCalled();

  screen.rerender(createInput('', 1, ref));
  expect(ref.current.clear).toHaveBeenCalledTimes(1);
});

import {render} from '@testing-library/react-native';
import {types} from 'mobx-state-tree';
import {memo} from 'react';
import {useKeyCommand} from '../../src/components/hooks/use_key_command';
import {StoreContext} from '../../src/components/hooks/use_store';
import {createFakeKeyCommands} from '../fakes/key_commands';

const Binding = memo(function Binding({handler, isEnabled}) {
  useKeyCommand('escape', handler, isEnabled);
  return null;
});

function renderBinding(props) {
  const services = {keyCommands: createFakeKeyCommands()};
  const store = types.model({}).create({}, {services});
  const wrapper = ({children}) => (
    <StoreContext value={store}>{children}</StoreContext>
  );
  return {...render(<Binding {...props} />, {wrapper}), ...services};
}

test('calls the handler of the latest render', () => {
  const handler = jest.fn();
  const {rerender, keyCommands} = renderBinding({handler: jest.fn()});
  rerender(<Binding handler={handler} />);
  keyCommands.pressKey('escape');
  expect(handler).toHaveBeenCalledTimes(1);
});

test('releases the key while disabled', () => {
  const {rerender, keyCommands} = renderBinding({handler: jest.fn()});
  expect(keyCommands.isCaptured('escape')).toBe(true);
  rerender(<Binding handler={jest.fn()} isEnabled={false} />);
  expect(keyCommands.isCaptured('escape')).toBe(false);
});

import {requireNativeModule} from 'expo';
import {createKeyCommands} from '../../src/platform/key_commands';

jest.mock('expo', () => ({requireNativeModule: jest.fn()}));

function createService() {
  const nativeModule = {setCapturedNames: jest.fn(), addListener: jest.fn()};
  requireNativeModule.mockReturnValue(nativeModule);
  const keyCommands = createKeyCommands();
  const [, emitEvent] = nativeModule.addListener.mock.lastCall;
  return {
    keyCommands,
    pressKey: name => emitEvent({name}),
    getCapturedNames: () => nativeModule.setCapturedNames.mock.lastCall[0],
  };
}

test('captures a key until its last handler is removed', () => {
  const {keyCommands, getCapturedNames} = createService();
  const removeFirst = keyCommands.addHandler('escape', jest.fn());
  const removeSecond = keyCommands.addHandler('escape', jest.fn());
  expect(getCapturedNames()).toEqual(['escape']);
  removeFirst();
  expect(getCapturedNames()).toEqual(['escape']);
  removeSecond();
  expect(getCapturedNames()).toEqual([]);
});

test('calls the latest handler of a key, and the earlier one once that is removed', () => {
  const {keyCommands, pressKey} = createService();
  const calls = [];
  keyCommands.addHandler('arrowLeft', () => calls.push('editor'));
  const removeHandler = keyCommands.addHandler('arrowLeft', () =>
    calls.push('presenter'),
  );
  pressKey('arrowLeft');
  removeHandler();
  pressKey('arrowLeft');
  expect(calls).toEqual(['presenter', 'editor']);
});

test('ignores a key that arrives after its handler was removed', () => {
  const {keyCommands, pressKey} = createService();
  const handler = jest.fn();
  keyCommands.addHandler('search', handler)();
  pressKey('search');
  expect(handler).not.toHaveBeenCalled();
});

test('a barrier releases the earlier keys until it is removed', () => {
  const {keyCommands, getCapturedNames} = createService();
  keyCommands.addHandler('undo', jest.fn());
  const removeBarrier = keyCommands.addBarrier();
  keyCommands.addHandler('escape', jest.fn());
  expect(getCapturedNames()).toEqual(['escape']);
  removeBarrier();
  expect(getCapturedNames()).toEqual(['undo', 'escape']);
});

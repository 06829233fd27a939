import {requireNativeModule} from 'expo';
import {createKeyCommandRegistry} from '../utils/key_command_registry';

/** Creates the hardware keyboard service over modules/key-commands. */
export function createKeyCommands() {
  const nativeModule = requireNativeModule('KeyCommands');
  const {addHandler, addBarrier, dispatchCommand} = createKeyCommandRegistry(
    names => nativeModule.setCapturedNames(names),
  );
  nativeModule.addListener('onKeyCommand', ({name}) => dispatchCommand(name));
  return {addHandler, addBarrier};
}

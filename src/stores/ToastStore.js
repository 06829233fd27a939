import {types} from 'mobx-state-tree';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;

export const ToastStore = types
  .model('ToastStore', {hostIds: types.array(types.string)})
  .volatile(() => ({current: null}))
  .views(self => ({
    get topHostId() {
      return self.hostIds.length > 0
        ? self.hostIds[self.hostIds.length - 1]
        : null;
    },
  }))
  .actions(self => {
    let timer = null;
    return {
      /** Replaces the current toast. `action` is an optional {label, onPress}. */
      show({message, action}) {
        clearTimeout(timer);
        self.current = {message, action};
        timer = setTimeout(
          self.dismiss,
          action ? DURATION_WITH_ACTION_MS : DURATION_MS,
        );
      },
      dismiss() {
        clearTimeout(timer);
        self.current = null;
      },
      addHost(id) {
        self.hostIds.push(id);
      },
      removeHost(id) {
        self.hostIds.remove(id);
      },
      stop() {
        clearTimeout(timer);
      },
    };
  });

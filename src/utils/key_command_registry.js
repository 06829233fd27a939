/**
 * Routes hardware key commands to the latest handler added for each name.
 * `onCapturedNamesChange(names)` receives the names that have a handler; every
 * other key must keep its system behavior.
 */
export function createKeyCommandRegistry(onCapturedNamesChange) {
  let bindings = [];

  const getActiveBindings = () =>
    bindings.slice(bindings.findLastIndex(({isBarrier}) => isBarrier) + 1);

  function setBindings(nextBindings) {
    bindings = nextBindings;
    const names = getActiveBindings().map(({name}) => name);
    onCapturedNamesChange([...new Set(names)]);
  }

  function addBinding(binding) {
    setBindings([...bindings, binding]);
    return () => setBindings(bindings.filter(other => other !== binding));
  }

  return {
    /** Returns a function that removes the handler. */
    addHandler: (name, handler) => addBinding({name, handler}),

    /** Suspends every earlier handler. Returns a function that resumes them. */
    addBarrier: () => addBinding({isBarrier: true}),

    dispatchCommand(name) {
      getActiveBindings()
        .findLast(binding => binding.name === name)
        ?.handler();
    },
  };
}

/**
 * Routes hardware key commands to the latest handler added for each name.
 * `onCapturedNamesChange(names)` receives the names that have a handler; every
 * other key must keep its system behavior.
 */
export function createKeyCommandRegistry(onCapturedNamesChange) {
  let bindings = [];

  function setBindings(nextBindings) {
    bindings = nextBindings;
    onCapturedNamesChange([...new Set(bindings.map(({name}) => name))]);
  }

  return {
    /** Returns a function that removes the handler. */
    addHandler(name, handler) {
      const binding = {name, handler};
      setBindings([...bindings, binding]);
      return () => setBindings(bindings.filter(other => other !== binding));
    },

    dispatchCommand(name) {
      bindings.findLast(binding => binding.name === name)?.handler();
    },
  };
}

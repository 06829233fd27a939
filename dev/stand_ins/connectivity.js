/** A network state that the developer panel or a test sets. */
export function createConnectivity() {
  const listeners = new Set();
  let isOnline = true;
  return {
    setOnline(value) {
      isOnline = value;
      listeners.forEach(listener => listener(isOnline));
    },
    isOnline: async () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function createFakeNetwork() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitStatus: (isConnected) => listeners.forEach((listener) => listener(isConnected)),
  };
}

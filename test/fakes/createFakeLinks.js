/** `initialUrl` is the link that launched the app, and `emitUrl` opens one while it runs. */
export function createFakeLinks(initialUrl = null) {
  const listeners = new Set();
  return {
    createUrl: (path) => `secantly://${path}`,
    getInitialUrl: async () => initialUrl,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitUrl: (url) => listeners.forEach((listener) => listener(url)),
  };
}

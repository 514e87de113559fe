export function createInMemoryClipboard() {
  const listeners = new Set();
  let storedText = '';

  return {
    readText: async () => storedText,
    async writeText(text) {
      storedText = text;
      listeners.forEach((listener) => listener());
    },

    // For the preview panel.
    getText: () => storedText,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

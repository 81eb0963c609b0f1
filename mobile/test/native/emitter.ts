/** Listeners as React Native and Expo keep them, with a way for a test to call them. */
export function createEmitter<Value>() {
  const listeners = new Set<{ listener: (value: Value) => void }>();
  return {
    addListener(listener: (value: Value) => void) {
      const entry = { listener };
      listeners.add(entry);
      return { remove: () => void listeners.delete(entry) };
    },
    emit: (value: Value) => [...listeners].forEach(({ listener }) => listener(value)),
    listenerCount: () => listeners.size,
  };
}

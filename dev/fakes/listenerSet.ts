interface ListenerSet<Args extends unknown[]> {
  subscribe: (listener: (...args: Args) => void) => () => void;
  emit: (...args: Args) => void;
}

export function createListenerSet<Args extends unknown[] = []>(): ListenerSet<Args> {
  const listeners = new Set<(...args: Args) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (...args) => listeners.forEach((listener) => listener(...args)),
  };
}

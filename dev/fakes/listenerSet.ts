import type { Unsubscribe } from '@services/subscription';

export function createListenerSet<Value = void>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    add(listener: (value: Value) => void): Unsubscribe {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: Value) => [...listeners].forEach((listener) => listener(value)),
    clear: () => listeners.clear(),
    getCount: () => listeners.size,
  };
}

import type { Unsubscribe } from '../deviceServices';

interface ObservableValue<Value> {
  getValue(): Value;
  /** Calls the listeners only if `value` differs from the current one. */
  setValue(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export function createObservableValue<Value>(initialValue: Value): ObservableValue<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;

  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value !== currentValue) {
        currentValue = value;
        listeners.forEach(listener => listener(value));
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

import type { Unsubscribe } from "@/services/Unsubscribe";

export interface ObservableValue<Value> {
  getValue: () => Value;
  setValue: (value: Value) => void;
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
}

export function createObservableValue<Value>(initialValue: Value): ObservableValue<Value> {
  let currentValue = initialValue;
  const listeners = new Set<(value: Value) => void>();

  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export class ObservableValue<Value> {
  private readonly listeners = new Set<(value: Value) => void>();
  private value: Value;

  constructor(initialValue: Value) {
    this.value = initialValue;
  }

  getValue = (): Value => this.value;

  setValue = (value: Value): void => {
    this.value = value;
    [...this.listeners].forEach(listener => listener(value));
  };

  /** Reports each change, until the returned function is called. */
  watchChanges = (listener: (value: Value) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Reports the current value and each change, until the returned function is called. */
  watchValue = (listener: (value: Value) => void): (() => void) => {
    listener(this.value);
    return this.watchChanges(listener);
  };
}

export class Emitter<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  /** Returns a function that unsubscribes. */
  readonly subscribe = (listener: (value: Value) => void): (() => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  readonly emit = (value: Value): void => {
    [...this.listeners].forEach((listener) => listener(value));
  };
}

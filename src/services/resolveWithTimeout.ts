/** Resolves to null if `promise` has not settled within `timeoutMs`. */
export function resolveWithTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value | null> {
  return new Promise((resolve, reject) => {
    const timerId = setTimeout(() => resolve(null), timeoutMs);
    promise.finally(() => clearTimeout(timerId)).then(resolve, reject);
  });
}

interface IdleTimeout {
  /** Aborted when the timeout expires or `parentSignal` is aborted. */
  signal: AbortSignal;
  /** Call whenever data arrives. */
  restart(): void;
  /** Releases the timer and aborts whatever still uses `signal`. */
  dispose(): void;
}

/** Limits the silence within a transfer, whose total duration has no sensible bound. */
export function startIdleTimeout(timeoutMs: number, parentSignal?: AbortSignal): IdleTimeout {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let timerId = setTimeout(abortTransfer, timeoutMs);

  parentSignal?.addEventListener('abort', abortTransfer);
  if (parentSignal?.aborted) {
    abortTransfer();
  }

  return {
    signal: controller.signal,
    restart() {
      clearTimeout(timerId);
      timerId = setTimeout(abortTransfer, timeoutMs);
    },
    dispose() {
      clearTimeout(timerId);
      parentSignal?.removeEventListener('abort', abortTransfer);
      abortTransfer();
    },
  };
}

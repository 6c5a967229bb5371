/**
 * Runs `operation(signal)`. Rejects after `timeoutMs` or when `parentSignal` aborts, even if the
 * operation ignores its signal.
 */
export async function runWithTimeout(operation, { parentSignal, timeoutMs }) {
  parentSignal?.throwIfAborted();
  const controller = new AbortController();
  const abortWithParent = () => controller.abort(parentSignal.reason);
  parentSignal?.addEventListener('abort', abortWithParent);
  const timer = setTimeout(
    () => controller.abort(new Error(`Timed out (timeoutMs=${timeoutMs})`)),
    timeoutMs,
  );
  const abortPromise = new Promise((_resolve, reject) => {
    controller.signal.addEventListener('abort', () => reject(controller.signal.reason));
  });
  try {
    return await Promise.race([abortPromise, operation(controller.signal)]);
  } finally {
    clearTimeout(timer);
    parentSignal?.removeEventListener('abort', abortWithParent);
  }
}

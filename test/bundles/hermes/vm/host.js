// Installs the globals that React Native's C++ runtime would. Every native call and timer is queued
// for the Node process, which answers through `host.runTurn`.

const callbacks = [];
const microtasks = [];
let nativeCalls = [];

function serializeArgument(argument) {
  return typeof argument === 'function' ? { callbackId: callbacks.push(argument) - 1 } : argument;
}

function callNative(moduleName, methodName, callArguments) {
  return new Promise((resolve, reject) => {
    nativeCalls.push({
      moduleName,
      methodName,
      callArguments: JSON.stringify([resolve, reject, ...callArguments].map(serializeArgument)),
    });
  });
}

function reportError(error) {
  callNative('Host', 'reportError', [String(error?.stack ?? JSON.stringify(error))]);
}

function runTask(task) {
  microtasks.push(task);
  while (microtasks.length > 0) {
    try {
      microtasks.shift()();
    } catch (error) {
      reportError(error);
    }
  }
}

const activeTimerIds = new Set();
let lastTimerId = 0;

function startTimer({ isRepeating }, callback, delayMs = 0, ...callbackArguments) {
  lastTimerId += 1;
  const timerId = lastTimerId;
  activeTimerIds.add(timerId);

  function handleTimeout() {
    if (!activeTimerIds.has(timerId)) {
      return;
    }
    if (isRepeating) {
      callNative('Host', 'startTimeout', [handleTimeout, delayMs]);
    }
    callback(...callbackArguments);
  }
  callNative('Host', 'startTimeout', [handleTimeout, delayMs]);
  return timerId;
}

const stopTimer = (timerId) => activeTimerIds.delete(timerId);
const enqueueMicrotask = (task) => microtasks.push(task);
// Worklets run on another thread, which does not exist here.
const createInertProxy = () => new Proxy({}, { get: () => () => ({}) });

const FRAME_MS = 16;

Object.assign(globalThis, {
  RN$Bridgeless: true,
  RN$registerCallableModule: () => {},
  RN$LegacyInterop_UIManager_getConstants: () => ({}),
  RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
  __nativeComponentRegistry__hasComponent: () => true,
  __reanimatedModuleProxy: createInertProxy(),
  __workletsModuleProxy: createInertProxy(),
  nativeModuleProxy: {
    NativeMicrotasksCxx: { queueMicrotask: enqueueMicrotask },
    // Each flag falls back to its default.
    NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => () => undefined }),
  },
  // React Native also sends each console.error to ExceptionsManager.
  nativeLoggingHook: () => {},
  setTimeout: (...timerArguments) => startTimer({ isRepeating: false }, ...timerArguments),
  setInterval: (...timerArguments) => startTimer({ isRepeating: true }, ...timerArguments),
  requestAnimationFrame: (callback) => setTimeout(() => callback(Date.now()), FRAME_MS),
  clearTimeout: stopTimer,
  clearInterval: stopTimer,
  cancelAnimationFrame: stopTimer,
  // This version's Promise schedules its jobs with setImmediate.
  setImmediate: enqueueMicrotask,
});

globalThis.HermesInternal.enablePromiseRejectionTracker({
  allRejections: true,
  onUnhandled: (_id, error) => reportError(error),
});

globalThis.host = {
  /** `descriptions` maps a module's name to `{constants, syncResults, methodNames}`. */
  installModules(descriptions) {
    for (const [moduleName, description] of Object.entries(descriptions)) {
      const { constants = {}, syncResults = {}, methodNames } = description;
      const nativeModule = { ...constants, getConstants: () => constants };
      for (const methodName of methodNames) {
        nativeModule[methodName] = (...values) => callNative(moduleName, methodName, values);
      }
      for (const [methodName, result] of Object.entries(syncResults)) {
        nativeModule[methodName] = () => result;
      }
      globalThis.nativeModuleProxy[moduleName] = nativeModule;
    }
  },

  invokeCallback: (callbackId, values) => callbacks[callbackId](...values),

  /** Evaluates each of `scripts` as one task, and prints their results and the native calls. */
  runTurn(scripts) {
    const results = [];
    scripts.forEach((script, index) =>
      runTask(() => {
        results[index] = globalThis.eval(script);
      }),
    );
    globalThis.print(JSON.stringify({ results, nativeCalls }));
    nativeCalls = [];
  },
};

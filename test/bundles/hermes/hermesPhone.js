import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { waitUntil } from '../../support/waitUntil.js';
import { startHermesVm } from './hermesVm.js';
import { createCoreModules } from './nativeModules/coreModules.js';
import { createFileModules } from './nativeModules/fileModules.js';
import { createLibraryModules } from './nativeModules/libraryModules.js';
import { createNetworkModules } from './nativeModules/networkModules.js';

const TIMEOUT_MS = 60_000;
// A shorter timer belongs to the current interaction. A longer one polls or expires something.
const MAX_INTERACTION_DELAY_MS = 300;

function describeModule({ constants, syncResults, ...methods }) {
  return { constants, syncResults, methodNames: Object.keys(methods) };
}

/**
 * Launches a fresh install of `bundle`, from `buildReleaseBundle`, against the server at `serverUrl`.
 * Any error in the VM, such as a call to a method that no stand-in has, fails the next wait.
 */
export async function launchHermesPhone(bundle, { serverUrl, initialUrl = null }) {
  const errors = [];
  const directory = mkdtempSync(path.join(tmpdir(), 'scanline-scout-phone-'));
  let pendingCallCount = 0;

  const vm = startHermesVm(async (moduleName, methodName, values) => {
    pendingCallCount += 1;
    try {
      return await nativeModules[moduleName][methodName](...values);
    } finally {
      pendingCallCount -= 1;
    }
  });
  const reportError = (message) => errors.push(message);
  const emitEvent = (name, event) => vm.callFunction('__rctDeviceEventEmitter.emit', name, event);

  function startTimeout(callback, delayMs) {
    const timeout = new Promise((resolve) => setTimeout(resolve, delayMs).unref()).then(callback);
    return delayMs <= MAX_INTERACTION_DELAY_MS ? timeout : undefined;
  }

  const options = { ...bundle, serverUrl, initialUrl, directory, emitEvent, reportError };
  const nativeModules = {
    Host: { reportError, startTimeout },
    ...createCoreModules(options),
    ...createFileModules(options),
    ...createLibraryModules(options),
    ...createNetworkModules(options),
  };

  async function listNames() {
    const names = await vm.callFunction('views.listNames');
    assert.equal(errors.length, 0, errors.splice(0).join('\n\n'));
    return names;
  }

  async function waitForName(name) {
    let names = [];
    const hasName = async () => (names = await listNames()).includes(name);
    await waitUntil(hasName, { timeoutMs: TIMEOUT_MS }).catch((error) => {
      throw new Error(`No view is named "${name}" in: ${names.join(' | ')}\n${error.message}`);
    });
  }

  /** Waits until the screen has loaded: no request, native call or short timer is pending. */
  async function waitUntilIdle() {
    const isIdle = async () => (await listNames()) && pendingCallCount === 0;
    await waitUntil(isIdle, { timeoutMs: TIMEOUT_MS });
  }

  const descriptions = Object.entries(nativeModules).map(([name, nativeModule]) => [
    name,
    describeModule(nativeModule),
  ]);
  vm.callFunction('host.installModules', Object.fromEntries(descriptions));
  vm.evaluate(`${bundle.es5Source};undefined`);
  const rootOptions = { rootTag: 1, initialProps: {}, fabric: true };
  await vm.callFunction('RN$AppRegistry.runApplication', 'ScanlineScout', rootOptions);

  const navigationRef = `__r(${bundle.getModuleId('app/components/navigation/navigationRef.js')}).navigationRef`;

  return {
    listNames,
    waitForName,
    waitUntilIdle,
    openLink: (url) => emitEvent('url', { url }),
    getNavigationState: () => vm.callFunction(`${navigationRef}.getRootState`),
    resetNavigation: (routes) => vm.callFunction(`${navigationRef}.resetRoot`, { routes }),

    async press(name) {
      await waitUntilIdle();
      await waitForName(name);
      await vm.callFunction('views.press', name);
    },

    async enterText(name, text) {
      await waitForName(name);
      await vm.callFunction('views.enterText', name, text);
    },

    close() {
      vm.stop();
      rmSync(directory, { recursive: true });
    },
  };
}

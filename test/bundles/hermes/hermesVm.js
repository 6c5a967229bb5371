import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { transformSync } from '@swc/core';
import { MODULES_DIRECTORY } from '../../support/reactNativeCli.js';

const DIRECTORY_BY_HOST = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
  'win32-x64': 'win64-bin',
};
const PRELUDE_FILES = ['engineFeatures.js', 'host.js', 'fabric.js'];

/** The subdirectory of a Hermes package that has this machine's executables, if any. */
export const HERMES_BINARY_DIRECTORY = DIRECTORY_BY_HOST[`${process.platform}-${process.arch}`];

/** The only published VM is older than the phone's, and has no classes or block scopes. */
export function lowerToEs5(source) {
  return transformSync(source, { isModule: false, swcrc: false, jsc: { target: 'es5' } }).code;
}

function readPrelude(fileName) {
  const source = readFileSync(path.join(import.meta.dirname, 'vm', fileName), 'utf8');
  return `(function () {${lowerToEs5(source)}})();`;
}

/** The REPL splits its input on line breaks and reads it in the terminal's encoding. */
function encodeAscii(value) {
  return JSON.stringify(value).replace(
    /[\x7f-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/**
 * Starts a Hermes REPL, which has no event loop or I/O of its own. This process supplies both:
 * `handleNativeCall(moduleName, methodName, values)` answers each call that the VM makes.
 */
export function startHermesVm(handleNativeCall) {
  const child = spawn(
    path.join(MODULES_DIRECTORY, 'hermes-engine-cli', HERMES_BINARY_DIRECTORY, 'hermes'),
    ['-prompt=', '-prompt2='],
    { stdio: ['pipe', 'pipe', 'inherit'] },
  );
  child.on('exit', (exitCode, signal) => {
    assert.ok(child.killed, `Hermes exited with ${signal ?? exitCode}`);
  });
  let queuedTasks = [];
  let runningTasks = null;

  function startTurn() {
    if (runningTasks || queuedTasks.length === 0 || child.killed) {
      return;
    }
    [runningTasks, queuedTasks] = [queuedTasks, []];
    child.stdin.write(`host.runTurn(${encodeAscii(runningTasks.map((task) => task.script))})\n`);
  }

  /** Resolves to the JSON value of `script`. */
  function evaluate(script) {
    return new Promise((resolve) => {
      queuedTasks.push({ script, resolve });
      setImmediate(startTurn);
    });
  }

  function callFunction(name, ...values) {
    return evaluate(`${name}(${values.map((value) => JSON.stringify(value ?? null))})`);
  }

  function parseArgument(argument) {
    return argument?.callbackId === undefined
      ? argument
      : (...values) => callFunction('void host.invokeCallback', argument.callbackId, values);
  }

  async function answerNativeCall({ moduleName, methodName, callArguments }) {
    const [resolve, reject, ...values] = JSON.parse(callArguments).map(parseArgument);
    try {
      resolve(await handleNativeCall(moduleName, methodName, values));
    } catch ({ code, message }) {
      reject({ code, message: `${moduleName}.${methodName}: ${message}` });
    }
  }

  createInterface({ input: child.stdout }).on('line', (line) => {
    // The REPL also prints the value of each input line.
    if (line === 'undefined') {
      return;
    }
    const { results, nativeCalls } = JSON.parse(line);
    runningTasks.forEach((task, index) => task.resolve(results[index]));
    runningTasks = null;
    nativeCalls.forEach(answerNativeCall);
    setImmediate(startTurn);
  });

  child.stdin.write(`eval(${encodeAscii(PRELUDE_FILES.map(readPrelude).join(''))})\n`);
  return { evaluate, callFunction, stop: () => child.kill() };
}

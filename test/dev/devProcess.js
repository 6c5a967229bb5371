import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createHttpClient } from '../support/httpClient.js';
import { waitUntil } from '../support/waitUntil.js';

const ENTRY_PATH = fileURLToPath(new URL('../../dev/main.js', import.meta.url));
const START_TIMEOUT_MS = 300_000;

/** Spawns `npm run dev`'s entry on free ports. `exitCode` is a promise. */
export function spawnDevProcess(environment) {
  const child = spawn(process.execPath, [ENTRY_PATH], {
    env: { ...process.env, PORT: '0', PREVIEW_PORT: '0', ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const exitCode = once(child, 'close').then(([code]) => code);
  return { child, exitCode, getOutput: () => output };
}

export async function startDevProcess(environment) {
  const { child, exitCode, getOutput } = spawnDevProcess(environment);
  await waitUntil(() => getOutput().includes('Ctrl-C') || child.exitCode !== null, {
    timeoutMs: START_TIMEOUT_MS,
  });
  if (child.exitCode !== null) {
    throw new Error(`Dev server exited with code ${child.exitCode}: ${getOutput()}`);
  }
  return {
    api: createHttpClient(/^API +(\S+)/m.exec(getOutput())[1]),
    previewUrl: /^Preview +(\S+)/m.exec(getOutput())[1],
    getOutput,
    stop() {
      child.kill('SIGINT');
      return exitCode;
    },
  };
}

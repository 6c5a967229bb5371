import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { createHttpClient } from './httpClient.js';
import { waitUntil } from './waitUntil.js';

// The unit of `ulimit -f` in a POSIX shell.
const FILE_BLOCK_BYTES = 512;
// pg reads these to complete a DATABASE_URL.
const INHERITED_VARIABLE_PATTERN = /^(PG.+|HOME|USER)$/;

/** Returns `command` wrapped so that the kernel fails every write past `maxFileBytes`. */
function limitFileSize(command, maxFileBytes) {
  return [
    '/bin/sh',
    '-c',
    `ulimit -f ${maxFileBytes / FILE_BLOCK_BYTES}; exec "$@"`,
    'sh',
    ...command,
  ];
}

/** Runs a production entry in an empty directory, so that no `.env` or shell setting reaches it. */
export function spawnEntry(fileName, commandArguments, environment, { maxFileBytes } = {}) {
  const workingDirectory = mkdtempSync(path.join(tmpdir(), 'scanline-scout-process-'));
  const entryPath = fileURLToPath(new URL(`../../server/${fileName}`, import.meta.url));
  const command = [process.execPath, entryPath, ...commandArguments];
  const [executable, ...spawnArguments] = maxFileBytes
    ? limitFileSize(command, maxFileBytes)
    : command;
  const inheritedVariables = Object.entries(process.env).filter(([name]) =>
    INHERITED_VARIABLE_PATTERN.test(name),
  );
  const child = spawn(executable, spawnArguments, {
    cwd: workingDirectory,
    env: { ...Object.fromEntries(inheritedVariables), ...environment },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const result = once(child, 'close').then(([exitCode]) => {
    rmSync(workingDirectory, { recursive: true, force: true });
    return { exitCode, ...output };
  });
  return { child, output, result };
}

/** Runs `npm run admin`'s entry and resolves to `{exitCode, stdout, stderr}`. */
export function runAdminCommand(commandArguments, environment) {
  return spawnEntry('admin.js', commandArguments, environment).result;
}

/**
 * Starts `npm start`'s entry on a free port. `timing` replaces the intervals and timeouts of
 * `runServer`. `stop(signal)` resolves as `runAdminCommand` does.
 */
export async function startServerProcess(environment, { timing, ...options } = {}) {
  const { child, output, result } = spawnEntry(
    timing ? '../test/support/timedServerEntry.js' : 'main.js',
    timing ? [JSON.stringify(timing)] : [],
    { PORT: '0', ...environment },
    options,
  );
  const url = await waitUntil(
    () => {
      if (child.exitCode !== null) {
        throw new Error(`Server exited with code ${child.exitCode}: ${output.stderr}`);
      }
      return /Server listening at (http:[^"]+)/.exec(output.stdout)?.[1];
    },
    { timeoutMs: 120_000 },
  );
  return {
    url,
    output,
    guest: createHttpClient(url),
    listLogEntries() {
      const completeLines = output.stdout.split('\n').slice(0, -1);
      return completeLines.map((line) => JSON.parse(line));
    },
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return result;
    },
  };
}

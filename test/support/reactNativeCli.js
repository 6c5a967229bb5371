import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const APP_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'app');
export const MODULES_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'node_modules');

/** Runs the `react-native` command in app/ and returns its standard output. */
export function runReactNativeCli(commandArguments, environment) {
  const cliPath = path.join(MODULES_DIRECTORY, 'react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...commandArguments], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, ...environment },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

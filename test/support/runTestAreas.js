import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { createTestDatabase } from './testDatabase.js';

const TEST_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
// More files at once would exceed PostgreSQL's default of 100 connections.
const MAX_CONCURRENCY = 4;

function listTestFiles(area) {
  const areaDirectory = path.join(TEST_DIRECTORY, area);
  return readdirSync(areaDirectory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.test.js'))
    .map((fileName) => path.join(areaDirectory, fileName));
}

/** Runs the test files in the `areas` subdirectories, which share one template database. */
export async function runTestAreas(areas, environment) {
  const testFiles = areas.flatMap(listTestFiles);
  const concurrency = Math.min(availableParallelism(), MAX_CONCURRENCY);
  const template = await createTestDatabase();
  // Ctrl-C ends the test runner; this process stays to drop the template.
  process.on('SIGINT', () => {});
  const { status } = spawnSync(
    process.execPath,
    ['--test', '--test-reporter=spec', `--test-concurrency=${concurrency}`, ...testFiles],
    {
      stdio: 'inherit',
      env: { ...process.env, ...environment, TEST_TEMPLATE_DATABASE: template.name },
    },
  );
  await template.drop();
  process.exitCode = status ?? 1;
}

import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

// The headless shell draws no browser window, which saves most of the time of opening a page.
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

function findExecutableOnPath() {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
}

/** Launches the browser at CHROMIUM_PATH, else Chromium from PATH, else the installed Chrome. */
export async function launchBrowser() {
  const executablePath = process.env.CHROMIUM_PATH || findExecutableOnPath();
  try {
    return await chromium.launch({
      ...(executablePath ? { executablePath } : { channel: 'chrome' }),
      args: ['--disable-gpu', '--disable-quic'],
    });
  } catch (cause) {
    throw new Error('Cannot launch a browser. Install Chromium or set CHROMIUM_PATH.', { cause });
  }
}

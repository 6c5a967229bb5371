import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createPool } from './src/database/pool.js';
import { createLogger } from './src/logger.js';
import { createSmtpMailer } from './src/mail/smtpMailer.js';
import { OperatorError } from './src/operatorError.js';
import { createPushSender } from './src/push/pushSender.js';
import { readSettings } from './src/settings.js';

/** Returns the process environment, completed by a `.env` file in the working directory. */
export function loadEnvironment() {
  if (existsSync('.env')) {
    process.loadEnvFile();
  }
  return process.env;
}

export async function loadAdapter(name, environment) {
  const moduleUrl = import.meta.resolve(`@scanline-scout/marketplaces/${name}/index.js`);
  if (!existsSync(new URL(moduleUrl))) {
    throw new OperatorError(`Unknown marketplace "${name}": no marketplaces/${name}/index.js.`);
  }
  const { createAdapter } = await import(moduleUrl);
  try {
    return createAdapter(environment);
  } catch (error) {
    throw new OperatorError(error.message, { cause: error });
  }
}

async function loadShopAdapters(filePath) {
  const { parseShopsFile } = await import('@scanline-scout/marketplaces/shops/shopsFile.js');
  const { createShopAdapter } =
    await import('@scanline-scout/marketplaces/shops/createShopAdapter.js');
  try {
    const shops = parseShopsFile(await readFile(filePath, 'utf8'));
    return shops.map((shop) => createShopAdapter(shop));
  } catch (error) {
    throw new OperatorError(`Invalid SHOPS_FILE ${filePath}: ${error.message}.`, { cause: error });
  }
}

async function loadAdapters({ marketplaceNames }, environment) {
  const shopsFilePath = environment.SHOPS_FILE?.trim();
  return [
    ...(await Promise.all(marketplaceNames.map((name) => loadAdapter(name, environment)))),
    ...(shopsFilePath ? await loadShopAdapters(shopsFilePath) : []),
  ];
}

/** Builds the production services from `environment`. */
export async function composeServices(environment, { logDestination } = {}) {
  const settings = readSettings(environment);
  const logger = createLogger(settings.logLevel, logDestination);
  return {
    settings,
    logger,
    clock: { now: () => new Date() },
    adapters: await loadAdapters(settings, environment),
    mailer: createSmtpMailer(settings),
    pushSender: createPushSender(settings),
    database: createPool({ databaseUrl: settings.databaseUrl, logger }),
  };
}

export async function closeServices({ database, pushSender }) {
  await pushSender.close();
  await database.end();
}

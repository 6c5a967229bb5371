import { once } from 'node:events';
import { exitWithError } from '../server/src/operatorError.js';
import { startDevServer } from './startDevServer.js';
import { TEST_LOGINS } from './testLogins.js';

const ROLE_LABELS = { user: 'collector', moderator: 'moderator' };

function printMail({ to, subject, text }) {
  console.log(`\nMail to ${to}: ${subject}\n${text}\n`);
}

function printSummary({ previewUrl, apiUrl }) {
  const loginLines = TEST_LOGINS.map(
    ({ username, password, role }) => `  ${username.padEnd(12)}${password}  (${ROLE_LABELS[role]})`,
  );
  console.log(`
Preview  ${previewUrl}
API      ${apiUrl}

Test logins
${loginLines.join('\n')}

Mail is printed here. Press Ctrl-C to stop.`);
}

async function runDevServer() {
  console.log('Starting Scanline Scout. The first run also loads places and sample data.');
  const devServer = await startDevServer({
    environment: process.env,
    shouldWatch: true,
    onMail: printMail,
  });
  const shutdownSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  printSummary(devServer);
  await shutdownSignal;
  await devServer.close();
}

await runDevServer().catch(exitWithError);

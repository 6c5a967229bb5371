import { parseArgs } from 'node:util';
import { closeServices, composeServices, loadAdapter, loadEnvironment } from './compose.js';
import { accountCommands } from './src/accounts/commands.js';
import { prepareDatabase } from './src/startup/prepareDatabase.js';
import { ingestionCommands } from './src/ingestion/commands.js';
import { modelCommands } from './src/models/commands.js';
import { OperatorError, exitWithError } from './src/operatorError.js';
import { placeCommands } from './src/places/commands.js';

// A command is `{name, parameters, flags?, description, run(services, {positionals, flags})}`.
const COMMANDS = [...ingestionCommands, ...modelCommands, ...placeCommands, ...accountCommands];

function formatSyntax({ name, parameters, flags = [] }) {
  return [name, ...parameters, ...flags.map((flag) => `[--${flag}]`)].join(' ');
}

function formatHelp() {
  const lines = COMMANDS.map(
    (command) => `  ${formatSyntax(command).padEnd(28)}${command.description}`,
  );
  return ['Usage: npm run admin -- COMMAND', '', ...lines].join('\n');
}

function parseCommandLine() {
  const { positionals: words, values: flags } = parseArgs({ strict: false });
  const [name, ...positionals] = words;
  const command = COMMANDS.find((candidate) => candidate.name === name);
  if (!command) {
    throw new OperatorError(formatHelp());
  }
  // A value ("--dry-run=no") or a misspelled flag must not run the command as if it were absent.
  const hasValidFlags = Object.entries(flags).every(
    ([flag, value]) => command.flags?.includes(flag) && value === true,
  );
  if (!hasValidFlags || positionals.length !== command.parameters.length) {
    throw new OperatorError(`Usage: npm run admin -- ${formatSyntax(command)}`);
  }
  return { command, positionals, flags };
}

async function runCommand() {
  const { command, positionals, flags } = parseCommandLine();
  const environment = loadEnvironment();
  const services = await composeServices(environment, { logDestination: process.stderr });
  await prepareDatabase(services);
  await command.run(
    { ...services, loadAdapter: (name) => loadAdapter(name, environment) },
    { positionals, flags },
  );
  await closeServices(services);
}

await runCommand().catch(exitWithError);

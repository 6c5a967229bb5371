import { exitWithError } from '../server/src/operatorError.js';
import { runTestAreas } from './support/runTestAreas.js';

await runTestAreas(process.argv.slice(2)).catch(exitWithError);

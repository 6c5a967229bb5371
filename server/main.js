import { composeServices, loadEnvironment } from './compose.js';
import { runServer } from './runServer.js';
import { exitWithError } from './src/operatorError.js';

await composeServices(loadEnvironment()).then(runServer).catch(exitWithError);

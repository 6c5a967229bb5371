import { existsSync } from 'node:fs';
import path from 'node:path';
import { OperatorError, exitWithError } from '../../server/src/operatorError.js';
import { runTestAreas } from '../support/runTestAreas.js';

const [samplesDirectory] = process.argv.slice(2);
if (!samplesDirectory || !existsSync(samplesDirectory)) {
  exitWithError(new OperatorError('Usage: npm run test:samples -- DIR, where DIR must exist.'));
}
await runTestAreas(['samples'], { SAMPLES_DIR: path.resolve(samplesDirectory) }).catch(
  exitWithError,
);

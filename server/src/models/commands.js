import { OperatorError } from '../operatorError.js';
import { readInputFile } from '../readInputFile.js';
import { importModels } from './importModels.js';
import { parseModelCsv } from './parseModelCsv.js';

async function importModelFile(services, { positionals: [filePath] }) {
  const content = await readInputFile(filePath);
  const { models, errors, ignoredColumns } = parseModelCsv(content.toString('utf8'));
  if (models.length === 0) {
    throw new OperatorError([`${filePath} has no valid rows.`, ...errors].join('\n'));
  }
  const { addedCount, updatedCount, unchangedCount } = await importModels(services, models);
  console.log(
    `Models: ${addedCount} added, ${updatedCount} updated, ${unchangedCount} unchanged. Rows skipped: ${errors.length}.`,
  );
  if (ignoredColumns.length > 0) {
    console.log(`Ignored columns: ${ignoredColumns.join(', ')}`);
  }
  for (const error of errors) {
    console.log(error);
  }
}

export const modelCommands = [
  {
    name: 'import-models',
    parameters: ['FILE.csv'],
    description: "Add or update catalog models, keeping collectors' edits",
    run: importModelFile,
  },
];

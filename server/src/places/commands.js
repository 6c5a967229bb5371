import { OperatorError } from '../operatorError.js';
import { readInputFile } from '../readInputFile.js';
import { importPostalCodes } from './importPostalCodes.js';
import { parsePostalDump } from './parsePostalDump.js';

const MAX_PRINTED_ERROR_COUNT = 20;

async function importPostalDump({ database }, { positionals: [filePath] }) {
  const { rows, errors } = parsePostalDump(await readInputFile(filePath));
  if (rows.length === 0) {
    throw new OperatorError(
      `${filePath} is not a GeoNames postal dump (${errors[0] ?? 'no rows'}).`,
    );
  }
  const postalCodeCount = await importPostalCodes(database, rows);
  const countries = [...new Set(rows.map((row) => row.country))];
  console.log(`Imported postal codes for ${countries.join(', ')}: ${postalCodeCount}`);
  if (errors.length > 0) {
    console.log(`Skipped rows: ${errors.length}`);
    console.log(errors.slice(0, MAX_PRINTED_ERROR_COUNT).join('\n'));
  }
}

export const placeCommands = [
  {
    name: 'import-postal',
    parameters: ['FILE'],
    description: "Add a country's postal codes from its GeoNames dump",
    run: importPostalDump,
  },
];

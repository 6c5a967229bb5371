import { readFile } from 'node:fs/promises';
import { OperatorError } from './operatorError.js';

/** Reads a file named on the command line. */
export async function readInputFile(filePath) {
  try {
    return await readFile(filePath);
  } catch (error) {
    throw new OperatorError(`Cannot read ${filePath} (${error.message}).`);
  }
}

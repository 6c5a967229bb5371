import { unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { documents } from '../../../app/device/documents.js';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { csv: ['text/csv', 'text/comma-separated-values'], plainText: 'text/plain' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const CANCELLATION = { code: 'OPERATION_CANCELED' };
const CSV_FILE = { fileName: 'sets.csv', text: 'Name\r\n' };

afterEach(() => jest.resetAllMocks());

test('a picked file is uploaded from a local copy with a plain name', async () => {
  pick.mockResolvedValue([{ uri: 'content://downloads/7', name: 'Röhren 2027.csv' }]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///caches/1/import.csv' }]);

  expect(await documents.pickCsvFile()).toEqual({
    name: 'Röhren 2027.csv',
    part: { uri: 'file:///caches/1/import.csv', name: 'import.csv', type: 'text/csv' },
  });
});

test('cancelling the picker gives no file', async () => {
  pick.mockRejectedValue(CANCELLATION);

  expect(await documents.pickCsvFile()).toBeNull();
});

test('a failed copy rejects', async () => {
  pick.mockResolvedValue([{ uri: 'content://drive/7', name: 'sets.csv' }]);
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);

  await expect(documents.pickCsvFile()).rejects.toThrow('No space left');
});

test('a saved file leaves no copy in the cache', async () => {
  saveDocuments.mockResolvedValue([{ uri: 'content://downloads/8', error: null }]);

  expect(await documents.saveCsvFile(CSV_FILE)).toBe(true);
  expect(writeFile).toHaveBeenCalledWith('/caches/sets.csv', CSV_FILE.text, 'utf8');
  expect(unlink).toHaveBeenCalledWith('/caches/sets.csv');
});

test('cancelling the save dialog is no error', async () => {
  saveDocuments.mockRejectedValue(CANCELLATION);

  expect(await documents.saveCsvFile(CSV_FILE)).toBe(false);
});

test('a save that resolves with an error rejects', async () => {
  saveDocuments.mockResolvedValue([{ uri: 'content://downloads/8', error: 'Read-only' }]);

  await expect(documents.saveCsvFile(CSV_FILE)).rejects.toThrow('Read-only');
});

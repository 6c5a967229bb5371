import { CachesDirectoryPath, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';

const CSV_MIME_TYPE = 'text/csv';
// A plain name needs no percent escapes in the copy's URI or in the multipart header.
const COPY_NAME = 'import.csv';

function ignoreCancellation(error) {
  if (error.code !== errorCodes.OPERATION_CANCELED) {
    throw error;
  }
  return [];
}

/** Returns `{name, part}`, where `part` is for a FormData, or null when the person cancels. */
async function pickCsvFile() {
  const [file] = await pick({ type: [types.csv, types.plainText].flat() }).catch(
    ignoreCancellation,
  );
  if (!file) {
    return null;
  }
  // The file is uploaded several times, and the picker's own URI does not stay readable.
  const [copy] = await keepLocalCopy({
    files: [{ uri: file.uri, fileName: COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`Copying the picked file failed: ${copy.copyError}`);
  }
  return {
    name: file.name ?? COPY_NAME,
    part: { uri: copy.localUri, name: COPY_NAME, type: CSV_MIME_TYPE },
  };
}

/** Asks where to save `text`. Returns false when the person cancels. */
async function saveCsvFile({ fileName, text }) {
  const path = `${CachesDirectoryPath}/${fileName}`;
  await writeFile(path, text, 'utf8');
  const [result] = await saveDocuments({
    sourceUris: [`file://${path}`],
    fileName,
    mimeType: CSV_MIME_TYPE,
    copy: true,
  })
    .catch(ignoreCancellation)
    .finally(() => unlink(path));
  if (result?.error) {
    throw new Error(`Saving ${fileName} failed: ${result.error}`);
  }
  return result !== undefined;
}

export const documents = {
  pickCsvFile,
  deletePickedFile: (file) => unlink(file.part.uri),
  saveCsvFile,
};

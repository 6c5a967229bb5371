import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { deletePickerCopies, files } from '../../../app/device/files.js';

// Node's file system fails as the library does: for a missing file or directory.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const { existsSync, mkdtempSync, promises } = require('node:fs');
  const container = mkdtempSync(`${require('node:os').tmpdir()}/scanline-scout-device-`);
  const removeScheme = (uri) => uri.replace('file://', '');
  return {
    CachesDirectoryPath: `${container}/Caches`,
    DocumentDirectoryPath: `${container}/Documents`,
    exists: async (uri) => existsSync(removeScheme(uri)),
    mkdir: (directory) => promises.mkdir(directory, { recursive: true }),
    readFile: (uri, encoding) => promises.readFile(removeScheme(uri), encoding),
    readdir: promises.readdir,
    unlink: (uri) => promises.unlink(removeScheme(uri)),
    writeFile: promises.writeFile,
  };
});

const ALL_BYTE_VALUES = Uint8Array.from({ length: 256 }, (_value, index) => index);

beforeEach(() => {
  mkdirSync(CachesDirectoryPath, { recursive: true });
});

afterEach(() => {
  rmSync(path.dirname(CachesDirectoryPath), { recursive: true });
});

test('a draft photo is read back unchanged', async () => {
  await files.saveDraftPhoto('a.jpg', ALL_BYTE_VALUES);
  expect(await files.readBytes(await files.getDraftPhotoUri('a.jpg'))).toEqual(ALL_BYTE_VALUES);
});

test('there are no draft photos before the first is saved', async () => {
  expect(await files.listDraftPhotos()).toEqual([]);
});

test('a deleted draft photo is no longer listed', async () => {
  await files.saveDraftPhoto('a.jpg', ALL_BYTE_VALUES);
  await files.saveDraftPhoto('b.jpg', ALL_BYTE_VALUES);
  await files.deleteDraftPhoto('a.jpg');
  expect(await files.listDraftPhotos()).toEqual(['b.jpg']);
});

test('deleting a missing file succeeds', async () => {
  await expect(files.deleteDraftPhoto('missing.jpg')).resolves.toBeUndefined();
});

test('an upload part has the file URI, name and type that Android requires', async () => {
  expect(await files.createUploadPart('a.jpg', 'image/jpeg')).toEqual({
    uri: expect.stringMatching(/^file:\/\/.+\/a\.jpg$/),
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

test("only the picker's copies are deleted from the cache", async () => {
  writeFileSync(path.join(CachesDirectoryPath, 'rn_image_picker_lib_temp_1.jpg'), '');
  writeFileSync(path.join(CachesDirectoryPath, 'other.jpg'), '');
  await deletePickerCopies();
  expect(readdirSync(CachesDirectoryPath)).toEqual(['other.jpg']);
});

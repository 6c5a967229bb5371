import { randomBytes } from 'node:crypto';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { CachesDirectoryPath, appendFile, read } from '@dr.pogodin/react-native-fs';
import { NativeModules } from 'react-native';
import { files } from '../../../app/device/files.js';

// Node's file system fails as the library does: for a missing file or directory.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const { existsSync, mkdtempSync, promises, statSync } = require('node:fs');
  const container = mkdtempSync(`${require('node:os').tmpdir()}/scanline-scout-device-`);
  const removeScheme = (uri) => uri.replace('file://', '');
  return {
    CachesDirectoryPath: `${container}/Caches`,
    DocumentDirectoryPath: `${container}/Documents`,
    exists: async (uri) => existsSync(removeScheme(uri)),
    mkdir: (directory) => promises.mkdir(directory, { recursive: true }),
    appendFile: jest.fn(promises.appendFile),
    read: jest.fn(async (uri, length, position) =>
      (await promises.readFile(removeScheme(uri))).toString('base64', position, position + length),
    ),
    readDir: async (directory) =>
      (await promises.readdir(directory)).map((name) => ({
        name,
        path: `${directory}/${name}`,
        size: statSync(`${directory}/${name}`).size,
      })),
    stat: (uri) => promises.stat(removeScheme(uri)),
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

test('a large photo is read back unchanged', async () => {
  const bytes = randomBytes(100_001);
  await files.saveDraftPhoto('a.jpg', bytes);
  expect(bytes.equals(await files.readBytes(await files.getDraftPhotoUri('a.jpg')))).toBe(true);
});

test('a large photo is converted in chunks, with a native call between them', async () => {
  jest.clearAllMocks();
  await files.saveDraftPhoto('a.jpg', randomBytes(160 * 1024));
  await files.readBytes(await files.getDraftPhotoUri('a.jpg'));
  expect([appendFile.mock.calls.length, read.mock.calls.length]).toEqual([10, 10]);
});

test("only the picker's copies are listed from the cache, largest first", async () => {
  writeFileSync(path.join(CachesDirectoryPath, 'rn_image_picker_lib_temp_1.jpg'), '');
  writeFileSync(path.join(CachesDirectoryPath, 'rn_image_picker_lib_temp_2.jpg'), 'photo');
  writeFileSync(path.join(CachesDirectoryPath, 'other.jpg'), '');
  expect(await files.listPickerCopies()).toEqual([
    `file://${CachesDirectoryPath}/rn_image_picker_lib_temp_2.jpg`,
    `file://${CachesDirectoryPath}/rn_image_picker_lib_temp_1.jpg`,
  ]);
});

test('a downscaled photo is listed as a picker copy, so that it is deleted with them', async () => {
  NativeModules.PhotoScalerModule = {
    downscalePhoto: async (_uri, outputUri) => writeFileSync(outputUri.replace('file://', ''), ''),
  };
  const uri = await files.downscalePhoto(
    `file://${CachesDirectoryPath}/rn_image_picker_lib_temp_1.jpg`,
  );
  expect(await files.listPickerCopies()).toEqual([uri]);
});

import { existsSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import path from 'node:path';
import { createPhoto } from '../../../support/photos.js';

const getPath = (pathOrUri) => pathOrUri.replace(/^file:\/\//, '');

async function describeFile(filePath) {
  const { size, mtimeMs } = await fs.stat(filePath);
  return { name: path.basename(filePath), path: filePath, size, mtime: mtimeMs / 1000, type: 0 };
}

/** The file system and the photo picker, on real files in `directory`. */
export function createFileModules({ directory }) {
  async function pickPhoto(_options, callback) {
    const filePath = path.join(directory, 'rn_image_picker_lib_temp_1.jpg');
    await fs.writeFile(filePath, await createPhoto());
    callback({ assets: [{ uri: `file://${filePath}` }] });
  }

  return {
    ImagePicker: { launchCamera: pickPhoto, launchImageLibrary: pickPhoto },
    ReactNativeFs: {
      constants: {
        CachesDirectoryPath: directory,
        DocumentDirectoryPath: path.join(directory, 'documents'),
        FileTypeRegular: 0,
      },
      exists: (uri) => existsSync(getPath(uri)),
      mkdir: (uri) => fs.mkdir(getPath(uri), { recursive: true }),
      stat: (uri) => describeFile(getPath(uri)),
      unlink: (uri) => fs.unlink(getPath(uri)),
      writeFile: (uri, base64) => fs.writeFile(getPath(uri), base64, 'base64'),
      appendFile: (uri, base64) => fs.appendFile(getPath(uri), base64, 'base64'),
      async read(uri, length, offset) {
        return (await fs.readFile(getPath(uri))).toString('base64', offset, offset + length);
      },
      async readDir(uri) {
        const names = await fs.readdir(getPath(uri));
        return Promise.all(names.map((name) => describeFile(path.join(getPath(uri), name))));
      },
    },
  };
}

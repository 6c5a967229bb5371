import { chooseFiles } from './chooseFiles.js';

export const documents = {
  async pickCsvFile() {
    const [file] = await chooseFiles({ accept: '.csv,.tsv,.txt' });
    return file ? { name: file.name, part: file } : null;
  },

  // The browser makes no copy.
  async deletePickedFile() {},

  async saveCsvFile({ fileName, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
    return true;
  },
};

import {IS_BROWSER, createBlobUri} from './blobUris.js';

const ACCEPT_BY_KIND = {
  spreadsheet: '.csv,.txt,.xlsx',
  image: 'image/*',
  pdf: 'application/pdf',
  video: 'video/*',
};

function openFileChooser(kind) {
  if (!IS_BROWSER) throw new Error('pickFile requires setNextFile(file) outside a browser');

  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, {type: 'file', accept: ACCEPT_BY_KIND[kind]});
    input.addEventListener('change', () => resolve(input.files[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Control: `setNextFile(file)` answers the next pick with a File, or cancels it with null. */
export function createFakeDocumentPicker() {
  const nextFiles = [];

  return {
    async pickFile(kind) {
      const file = nextFiles.length > 0 ? nextFiles.shift() : await openFileChooser(kind);
      if (!file) return null;
      const type = file.type || 'application/octet-stream';
      return {uri: createBlobUri(file), name: file.name, type, size: file.size};
    },

    setNextFile(file) {
      nextFiles.push(file);
    },
  };
}

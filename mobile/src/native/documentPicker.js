import {errorCodes, keepLocalCopy, pick, types} from '@react-native-documents/picker';
import {sanitizeFileName} from './filePaths';

// Android providers label CSV files inconsistently, also as plain text or as legacy Excel.
const TYPES_BY_KIND = {
  spreadsheet: [types.csv, types.plainText, types.xls, types.xlsx],
  image: [types.images],
  pdf: [types.pdf],
  video: [types.video],
};

/** A picked URI can expire or belong to a cloud provider, so callers receive a local copy. */
async function copyToCache({uri, name}) {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: sanitizeFileName(name)}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') throw new Error(`Copying "${name}" failed: ${copy.copyError}`);
  return copy.localUri;
}

export const documentPicker = {
  async pickFile(kind) {
    if (!TYPES_BY_KIND[kind]) {
      const kinds = Object.keys(TYPES_BY_KIND).join(', ');
      throw new RangeError(`kind must be one of ${kinds}, received "${kind}"`);
    }

    try {
      const [file] = await pick({type: TYPES_BY_KIND[kind]});
      const name = file.name ?? kind;
      return {
        uri: await copyToCache({uri: file.uri, name}),
        name,
        type: file.type ?? 'application/octet-stream',
        size: file.size,
      };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};

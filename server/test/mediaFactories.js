import {attachMedia, saveMedia} from '../src/services/media/index.js';
import {testServer} from './testServer.js';

/** Stores a ten-byte file, attached to `attachment` if given. Returns its path. */
export async function createMedia({attachment, uploader, contentType = 'image/jpeg'} = {}) {
  const path = await saveMedia({
    mediaDirectory: testServer.configuration.mediaDirectory,
    buffer: Buffer.from('0123456789'),
    contentType,
    uploaderId: uploader?.id,
  });
  if (attachment) await attachMedia([path], attachment);
  return path;
}

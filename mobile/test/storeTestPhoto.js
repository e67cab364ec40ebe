import {createBlobUri} from '../../dev/fakes/media/blobUris';

export const TEST_PHOTO = new Blob(['photo bytes'], {type: 'image/jpeg'});

/** Stores a photo with the fake `files` adapter and resolves with its file name. */
export function storeTestPhoto({files}) {
  return files.storePhoto(createBlobUri(TEST_PHOTO));
}

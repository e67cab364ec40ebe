/** Returns the multipart value for the stored photo `fileName`. */
export function createPhotoPart(files, fileName) {
  return files.createUploadPart({
    uri: files.getPhotoUri(fileName),
    name: fileName,
    type: 'image/jpeg',
  });
}

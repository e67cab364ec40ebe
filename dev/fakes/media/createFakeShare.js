import {IS_BROWSER, getBlob} from './blobUris.js';

function saveInBrowser(uri, name) {
  Object.assign(document.createElement('a'), {href: uri, download: name}).click();
}

/** Controls: `sharedFiles` lists `{name, type, title, blob}`; `sharedTexts`; `cancelNextShare()`. */
export function createFakeShare() {
  const sharedFiles = [];
  const sharedTexts = [];
  let shouldCancelNextShare = false;

  return {
    async shareFile({uri, type, title}) {
      const blob = getBlob(uri);
      if (shouldCancelNextShare) {
        shouldCancelNextShare = false;
        return false;
      }
      sharedFiles.push({name: blob.name, type, title, blob});
      if (IS_BROWSER) saveInBrowser(uri, blob.name);
      return true;
    },

    async shareText(message) {
      sharedTexts.push(message);
    },

    sharedFiles,
    sharedTexts,
    cancelNextShare() {
      shouldCancelNextShare = true;
    },
  };
}

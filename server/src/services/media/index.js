export {uploadPathField} from './mediaPaths.js';
export {attachMedia, detachMedia, saveMedia} from './mediaStore.js';

export {attachMedia, detachMedia, saveMedia} from './mediaStore.js';

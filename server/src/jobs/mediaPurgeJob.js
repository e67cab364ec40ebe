import {purgeMedia} from '../services/media/mediaPurge.js';

export const mediaPurgeJob = {
  name: 'media-purge',
  schedule: '27 * * * *',
  run: ({mediaDirectory}) => purgeMedia(mediaDirectory),
};

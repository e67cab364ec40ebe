import sharp from 'sharp';
import {saveMedia} from '../src/services/media/index.js';
import {saveProposal} from '../src/services/proposals/proposalService.js';
import * as siteSurveyService from '../src/services/siteSurveyService.js';
import {testServer} from './testServer.js';

/** Stores a small unattached JPEG as an upload of `user`, and returns its path. */
export async function uploadPhoto(user) {
  const image = sharp({create: {width: 8, height: 8, channels: 3, background: 'gray'}});
  return saveMedia({
    mediaDirectory: testServer.configuration.mediaDirectory,
    buffer: await image.jpeg().toBuffer(),
    contentType: 'image/jpeg',
    uploaderId: user.id,
  });
}

export async function createSitePhoto({user, deal, label = 'roof'}) {
  const fields = {label, path: await uploadPhoto(user)};
  return (await siteSurveyService.createSitePhoto({user}, deal.id, fields)).record;
}

export async function createProposal({user, deal, ...values}) {
  const fields = {
    lines: [{description: 'Aurora 440 W', quantity: 15, unitPrice: 18500}],
    taxPercent: 10,
    expiresOn: '2099-03-15',
    updatedAt: null,
    ...values,
  };
  return (await saveProposal({user}, deal.id, fields)).record;
}

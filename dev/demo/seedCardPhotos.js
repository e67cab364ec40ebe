import {readFile} from 'node:fs/promises';
import {Lead} from '../../server/src/models/index.js';
import {setCardImage} from '../../server/src/services/media/cardImages.js';
import {savePhoto} from '../../server/src/services/media/photoUploads.js';
import {SAMPLE_CARDS} from './cards/sampleCards.js';

/** Attaches each sample card to the rep's lead with that card's email, where there is one. */
export async function seedCardPhotos({users, configuration: {mediaDirectory}}) {
  const context = {user: users.rep};
  for (const {fileName, email} of SAMPLE_CARDS) {
    const lead = await Lead.findOne({where: {ownerId: users.rep.id, email}, raw: true});
    if (!lead) continue;
    const buffer = await readFile(new URL(`cards/${fileName}`, import.meta.url));
    const path = await savePhoto(context, {mediaDirectory, buffer});
    await setCardImage(context, lead.id, {path});
  }
}

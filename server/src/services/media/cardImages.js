import {validateFields} from '@sunward/domain';
import {object} from 'yup';
import {queryRows} from '../../database/queries.js';
import {getVisibleRecord} from '../sync/recordReads.js';
import {runRecordRequest} from '../sync/recordRequest.js';
import {trackChange} from '../sync/teamWrite.js';
import {uploadPathField} from './mediaPaths.js';
import {attachMedia, detachMedia} from './mediaStore.js';

const cardImageSchema = object({path: uploadPathField});

/** Unlike `updateRecord`, this keeps `updatedAt`, so that a photo never causes a conflict. */
async function updateCardImagePath(write, lead, cardImagePath) {
  const {changeVersion, transaction} = write;
  await queryRows(
    `UPDATE leads SET card_image_path = $cardImagePath, change_version = $changeVersion
     WHERE id = $id`,
    {bind: {id: lead.id, cardImagePath, changeVersion}, transaction},
  );
  const record = {...lead, cardImagePath};
  trackChange(write, {type: 'leads', record, previousUpdatedAt: lead.updatedAt});
  return record;
}

/** Makes the caller's upload the card photo of the lead `leadId`, in place of any earlier one. */
export function setCardImage(context, leadId, input) {
  const {user} = context;
  const {path} = validateFields(cardImageSchema, input);
  return runRecordRequest(context, 'leads', async write => {
    const {transaction} = write;
    const lead = await getVisibleRecord(user, 'leads', leadId, {transaction});
    await attachMedia([path], {access: 'lead', leadId}, {transaction, uploaderId: user.id});
    if (lead.cardImagePath !== path) await detachMedia([lead.cardImagePath], {transaction});
    return updateCardImagePath(write, lead, path);
  });
}

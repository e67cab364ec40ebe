import {OPEN_DEAL_STAGES} from '@sunward/domain';
import {logActivity} from '../../../mobile/src/features/activities/activityChanges.js';
import {convertLead, updateDeal} from '../../../mobile/src/features/deals/dealChanges.js';
import {createLead, updateLead} from '../../../mobile/src/features/leads/leadChanges.js';
import {reassignLeads} from '../../../mobile/src/features/reassignment/reassignmentChanges.js';
import {enqueueChanges} from '../../../mobile/src/sync/enqueueChanges.js';

const EDITED_FIELDS = ['notes', 'company', 'address'];

/** Resolves with the thunk's result, or with null when the device's storage refused the save. */
async function trySave(device, thunk) {
  try {
    return {result: await device.dispatch(thunk)};
  } catch (error) {
    if (!error.message.includes('(simulated)')) throw error;
    return null;
  }
}

async function saveEdit({device, ledger}, edit, thunk) {
  if (edit.leadId) ledger.addWriter(edit.leadId, device);
  const saved = await trySave(device, thunk);
  if (saved) ledger.savedEdits.push(edit);
  else ledger.refusedTexts.push(edit.text);
  return saved;
}

/** Returns a step that runs `runStep(context, record)` on a random record of `type`, if any. */
function createRecordStep(type, runStep) {
  return context => {
    const records = [...context.device.getRecords(type)].sort((left, right) =>
      left.createdAt.localeCompare(right.createdAt),
    );
    return records.length > 0 ? runStep(context, context.random.pickItem(records)) : undefined;
  };
}

async function addLead(context) {
  const text = context.ledger.createText('lead');
  const saved = await saveEdit(
    context,
    {kind: 'lead', text},
    createLead({firstName: text, email: `${text}@example.com`}),
  );
  if (saved) context.ledger.addWriter(saved.result, context.device);
}

const editLead = createRecordStep('leads', (context, lead) => {
  const fieldName = context.random.pickItem(EDITED_FIELDS);
  const text = context.ledger.createText(fieldName);
  const edit = {kind: 'field', text, leadId: lead.id, replacedText: lead[fieldName]};
  return saveEdit(context, edit, updateLead(lead, {[fieldName]: text}));
});

const addActivity = createRecordStep('leads', (context, {id}) => {
  const text = context.ledger.createText('activity');
  return saveEdit(
    context,
    {kind: 'activity', text, leadId: id},
    logActivity({type: 'lead', id, leadId: id}, {type: 'note', text}),
  );
});

const addDeal = createRecordStep('leads', (context, lead) => {
  const text = context.ledger.createText('deal');
  return saveEdit(
    context,
    {kind: 'deal', text, leadId: lead.id},
    convertLead(lead, {title: text, value: 900000}),
  );
});

const moveDeal = createRecordStep('deals', ({device, ledger, random}, deal) => {
  ledger.addWriter(deal.leadId, device);
  return trySave(device, updateDeal(deal, {stage: random.pickItem(OPEN_DEAL_STAGES)}));
});

export const reassignLead = createRecordStep('leads', ({device, ledger, random, users}, lead) => {
  const ownerId = random.pickItem(users).id;
  ledger.addWriter(lead.id, device);
  return trySave(
    device,
    random.isBelow(0.5) ? updateLead(lead, {ownerId}) : reassignLeads([lead], {ownerId}),
  );
});

/** Deletes a lead without the undo period, which would only make the run wait. */
export const removeLead = createRecordStep('leads', ({device, ledger}, {id}) => {
  const dealIds = device
    .getRecords('deals')
    .filter(deal => deal.leadId === id)
    .map(deal => deal.id);
  ledger.addWriter(id, device);
  return trySave(
    device,
    enqueueChanges([{operation: 'deleteLead', recordId: id, leadIds: [id], context: {dealIds}}]),
  );
});

/** What any user does. A step's share of the list is its probability. */
export const USER_STEPS = [
  addLead,
  editLead,
  editLead,
  editLead,
  editLead,
  addActivity,
  addDeal,
  moveDeal,
];

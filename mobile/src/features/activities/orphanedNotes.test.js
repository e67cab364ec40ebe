import {buildLead} from '../../../test/builders';
import {startTestRuntime} from '../../../test/startTestRuntime';
import {selectOutboxEntries} from '../../sync/outboxSlice';
import {saveDraft} from '../forms/formDrafts';
import {saveOrphanedNotes} from './orphanedNotes';

test('saves two notes of one missing lead on one new lead', async () => {
  const lead = buildLead();
  const {store} = await startTestRuntime();
  await store.dispatch(saveDraft('activity', {lead, values: {text: 'Wants a battery'}}));
  await store.dispatch(saveDraft('call', {lead, values: {note: 'Call on Friday'}}));

  const leadId = await store.dispatch(saveOrphanedNotes(lead));

  expect(selectOutboxEntries(store.getState())).toMatchObject([
    {operation: 'createLead', recordId: leadId},
    {fields: {parentId: leadId, text: 'Wants a battery'}},
    {fields: {parentId: leadId, text: 'Call on Friday'}},
  ]);
});

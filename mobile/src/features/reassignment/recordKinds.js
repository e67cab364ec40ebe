import {reassignDeals, reassignLeads} from './reassignmentChanges';

/** For each record type that can be reassigned, its noun on screen and its thunk creator. */
export const RECORD_KINDS = {
  leads: {noun: 'lead', reassignRecords: reassignLeads},
  deals: {noun: 'deal', reassignRecords: reassignDeals},
};

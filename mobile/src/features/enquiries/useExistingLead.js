import {useDuplicateLeads} from '../leads/useDuplicateLeads';

/** Returns `{lead, matchedField}` when the contact of an unconverted enquiry is already a lead. */
export function useExistingLead({status, phone, email}) {
  const [duplicate] = useDuplicateLeads(status === 'converted' ? {} : {phone, email});
  return duplicate;
}

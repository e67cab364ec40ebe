import {createSelector} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';
import {selectLeads} from '../leads/leadSelectors';

/** Returns a Map from each phone and lower-case email to one lead that has it. All rows share it. */
const selectLeadsByContact = createSelector([selectLeads], leads => {
  const leadsByContact = new Map();
  for (const lead of leads) {
    if (lead.phone) leadsByContact.set(lead.phone, lead);
    if (lead.email) leadsByContact.set(lead.email.toLowerCase(), lead);
  }
  return leadsByContact;
});

/** Returns `{lead, matchedField}` when the contact of an unconverted enquiry is already a lead. */
export function useExistingLead({status, phone, email}) {
  const lead = useSelector(state => {
    if (status === 'converted') return undefined;
    const leadsByContact = selectLeadsByContact(state);
    return leadsByContact.get(phone) ?? leadsByContact.get(email?.toLowerCase());
  });
  return lead && {lead, matchedField: phone && lead.phone === phone ? 'phone' : 'email'};
}

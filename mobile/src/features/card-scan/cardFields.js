import {isE164Phone, leadPatchSchema, splitFullName} from '@sunward/domain';
import {getChangedFields} from '../../utils/getChangedFields';

const MIN_RELIABLE_CONFIDENCE = 0.8;

export const EMPTY_CARD_VALUES = {firstName: '', lastName: '', company: '', phone: '', email: ''};
const FIELD_NAMES = Object.keys(EMPTY_CARD_VALUES);

/** Each field is optional, since an update needs no name. A new lead also checks the lead rules. */
export const cardSchema = leadPatchSchema.pick(FIELD_NAMES);

/** Returns the form's values for a ScanResult. */
export function toCardValues({name, company, phone, email}, formatPhone) {
  return {
    ...splitFullName(name ?? ''),
    company: company ?? '',
    phone: phone && isE164Phone(phone) ? formatPhone(phone) : (phone ?? ''),
    email: email ?? '',
  };
}

export function hasCardDetails({name, company, phone, email}) {
  return Boolean(name || company || phone || email);
}

export function isLowConfidence(confidence) {
  return confidence < MIN_RELIABLE_CONFIDENCE;
}

/** Returns the members of validated `fields` that would change `lead`. An empty one never does. */
export function getCardUpdates(lead, fields) {
  const filledFields = Object.fromEntries(
    FIELD_NAMES.filter(name => fields[name]).map(name => [name, fields[name]]),
  );
  return getChangedFields(lead, filledFields);
}

import {MULTI_COLUMN_IMPORT_FIELDS} from '@sunward/domain';

// Each pattern matches a header as `normalizeHeader` returns it.
const HEADER_PATTERNS = {
  fullName: /^(fullname|name|displayname|contact|contactperson|person|customer|client|lead)$/,
  firstName: /^(first|firstname|givenname|forename)$/,
  lastName: /^(last|lastname|familyname|surname)$/,
  company: /^(associated)?(company|organi[sz]ation|business|account)1?(name)?$/,
  phone:
    /^(primary|secondary|work|home|business|other)?((mobile|cell)(phone)?|phone|telephone|tel|ph|mob|contactnumber)(number|no)?\d?(value|work|home|mobile|other)?$/,
  email: /^(primary|secondary|work|home|other)?email(address)?\d?(value|work|home|other)?$/,
  address:
    /^(mailing|postal|site|home)?(address(line)?\d?|(address1)?(street(address)?\d?|city|suburb|town|state|region|stateregion|province))$/,
  postcode: /^(mailing|address1)?(postcode|postalcode|zip|zipcode|zippostalcode)$/,
  status: /^status$/,
  systemSizeKw: /^((system)?size(kwp?)?|(system)?kwp?)$/,
  nextFollowUpAt: /^((next)?followup|nextactivity)(date|at|on)?$/,
  notes: /^(notes?|comments?|description|remarks|message)$/,
  createdAt: /^(created?(date|time|at|on)?|date(created|added))$/,
};

/** Returns the letters and digits of `header`, without a prefix such as "Person - " or "Lead ". */
function normalizeHeader(header) {
  return String(header)
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/^(person|contact|lead|customer|client)(?!$|person$|number$)/, '');
}

/** Returns the field that `header` names, or null. */
export function findHeaderField(header) {
  const text = normalizeHeader(header);
  return Object.keys(HEADER_PATTERNS).find(field => HEADER_PATTERNS[field].test(text)) ?? null;
}

function resolveNameFields(fields) {
  const replaceField = (oldField, newField) =>
    fields.map(field => (field === oldField ? newField : field));
  if (!fields.includes('fullName')) return fields;
  if (!fields.includes('lastName')) return replaceField('firstName', null);
  // Beside "Surname" alone, "Name" holds the first name.
  return replaceField('fullName', fields.includes('firstName') ? null : 'firstName');
}

/** Returns a field or null for each of `columns`. An empty column yields to one that has data. */
export function suggestColumnMapping(columns) {
  const fields = columns.map(({header, valueCount}) =>
    valueCount > 0 ? findHeaderField(header) : null,
  );
  return resolveNameFields(fields).map((field, index, allFields) =>
    MULTI_COLUMN_IMPORT_FIELDS.includes(field) || allFields.indexOf(field) === index ? field : null,
  );
}

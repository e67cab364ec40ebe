export const MAX_IMPORT_ROW_COUNT = 50_000;
export const MAX_IMPORT_MEGABYTE_COUNT = 20;

/** The fields to which a column can be mapped. A lead export has these labels as its headers. */
export const IMPORT_FIELD_LABELS = {
  fullName: 'Full name',
  firstName: 'First name',
  lastName: 'Last name',
  company: 'Company',
  phone: 'Phone',
  email: 'Email',
  address: 'Address',
  postcode: 'Postcode',
  status: 'Status',
  systemSizeKw: 'System size (kW)',
  nextFollowUpAt: 'Next follow-up',
  notes: 'Notes',
  createdAt: 'Created',
};

export const IMPORT_FIELDS = Object.keys(IMPORT_FIELD_LABELS);

/** The fields that combine several columns. Any other field takes one. */
export const MULTI_COLUMN_IMPORT_FIELDS = ['phone', 'email', 'address', 'notes'];

/**
 * Returns why `columnMapping`, which holds a field or null for each column, cannot be imported,
 * or null if it can.
 */
export function getColumnMappingError(columnMapping) {
  const fields = columnMapping.filter(Boolean);
  const hasNamePart = fields.includes('firstName') || fields.includes('lastName');
  const hasFullName = fields.includes('fullName');
  const repeatedField = fields.find(
    (field, index) => fields.indexOf(field) < index && !MULTI_COLUMN_IMPORT_FIELDS.includes(field),
  );
  if (repeatedField) return `Choose only one column for ${IMPORT_FIELD_LABELS[repeatedField]}`;
  if (hasFullName && hasNamePart) return 'Choose either Full name, or First name and Last name';
  if (!hasFullName && !hasNamePart) return 'Choose the column that holds the name';
  if (!fields.includes('phone') && !fields.includes('email')) {
    return 'Choose the column that holds the phone or the email';
  }
  return null;
}

import {getChangedFields, isSameValue} from '../utils/getChangedFields';

// A field that is valid only together with another one follows the choice made for that one.
const LEADING_FIELDS = {lostReason: 'stage'};

/**
 * Returns the touched fields of a conflicted `entry` that differ from the server's record. The
 * user's value is preselected where the other side left the field alone.
 */
export function listConflictingFields({fields, baseRecord, currentRecord}) {
  const differingFields = getChangedFields(currentRecord, fields);
  return Object.entries(differingFields)
    .filter(([name]) => !(LEADING_FIELDS[name] in differingFields))
    .map(([name, localValue]) => ({
      name,
      localValue,
      serverValue: currentRecord[name],
      isLocalPreselected: isSameValue(baseRecord[name], currentRecord[name]),
    }));
}

/** Returns the fields that remain to be sent when the user keeps their `keptFieldNames`. */
export function getKeptFields({fields, currentRecord}, keptFieldNames) {
  const isKept = name =>
    keptFieldNames.includes(name) || keptFieldNames.includes(LEADING_FIELDS[name]);
  return Object.fromEntries(
    Object.entries(getChangedFields(currentRecord, fields)).filter(([name]) => isKept(name)),
  );
}

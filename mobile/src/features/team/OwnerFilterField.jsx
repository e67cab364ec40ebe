import {useSelector} from 'react-redux';
import {SelectField} from '../../design-system';
import {selectIsManager} from '../../sync/sessionSlice';
import {useOwnerOptions} from './useOwnerOptions';

/** A list's owner filter. Only a manager sees other users' records, so only a manager gets it. */
export function OwnerFilterField({value, onChange}) {
  const isManager = useSelector(selectIsManager);
  const ownerOptions = useOwnerOptions();

  if (!isManager) return null;
  return (
    <SelectField
      label="Owner"
      placeholder="Anyone"
      options={ownerOptions}
      value={value}
      isClearable
      onChange={onChange}
    />
  );
}

import {findDuplicateLeads, normalizePhone} from '@sunward/domain';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {useRegionalSettings} from '../organization/useRegionalSettings';
import {selectLeads} from './leadSelectors';

/** Returns `{lead, matchedField}` for each lead, other than `id`, with the typed phone or email. */
export function useDuplicateLeads({id, phone: typedPhone, email}) {
  const leads = useSelector(selectLeads);
  const {validationContext} = useRegionalSettings();
  const phone = typedPhone ? normalizePhone(typedPhone, validationContext.regions) : null;
  return useMemo(() => findDuplicateLeads(leads, {id, phone, email}), [email, id, leads, phone]);
}

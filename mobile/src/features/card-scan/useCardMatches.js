import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useDuplicateLeads} from '../leads/useDuplicateLeads';

/**
 * Returns `{lead, matchedField}` for each lead with the form's phone or email. `isFrozen` keeps the
 * last list, so that a lead that is being saved does not show as its own duplicate.
 */
export function useCardMatches(control, {isFrozen}) {
  const [phone, email] = useWatch({control, name: ['phone', 'email']});
  const currentMatches = useDuplicateLeads({phone, email});
  const [matches, setMatches] = useState(currentMatches);

  if (!isFrozen && matches !== currentMatches) setMatches(currentMatches);
  return matches;
}

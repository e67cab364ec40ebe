import {ROLE_LABELS} from '@sunward/domain';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectTeamMembers} from './teamSelectors';

/** Returns the picker options of the team members who can own a record. */
export function useOwnerOptions() {
  const members = useSelector(selectTeamMembers);
  return useMemo(
    () =>
      members.map(({id, name, role}) => ({value: id, label: name, description: ROLE_LABELS[role]})),
    [members],
  );
}

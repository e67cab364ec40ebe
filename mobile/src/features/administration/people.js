import {canSucceedUser, normalizeSearchText, ROLE_LABELS} from '@sunward/domain';
import {formatCount} from '../../utils/formatText';

export const ROLE_DESCRIPTIONS = {
  rep: 'Sees their own leads and deals.',
  partner: 'Works for another company, and sees their own leads and deals.',
  manager: 'Sees and assigns every lead and deal of their team, and answers enquiries.',
};

export function filterPeople(people, query) {
  const searchText = normalizeSearchText(query.trim());
  return people.filter(({name, email, teamName}) =>
    normalizeSearchText(`${name} ${email} ${teamName}`).includes(searchText),
  );
}

export function listTeamNames(people) {
  return [...new Set(people.map(person => person.teamName))].sort();
}

export function listSuccessorOptions(people, person) {
  return people
    .filter(candidate => canSucceedUser(candidate, person))
    .map(({id, name, role}) => ({value: id, label: name, description: ROLE_LABELS[role]}));
}

/** Returns "12 leads and 3 open deals". */
export function describeActiveRecords({leadCount, openDealCount}) {
  return `${formatCount(leadCount, 'lead')} and ${formatCount(openDealCount, 'open deal')}`;
}

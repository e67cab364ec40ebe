import {findUser} from '../../server/src/services/userService.js';
import {DEMO_LOGINS} from './logins.js';

export const DEMO_USERS = {
  rep: {email: DEMO_LOGINS.rep.email, name: 'Mia Chen', role: 'rep'},
  newRep: {email: DEMO_LOGINS.newRep.email, name: 'Noah Williams', role: 'rep'},
  partner: {email: DEMO_LOGINS.partner.email, name: 'Grace Halvorsen', role: 'partner'},
  manager: {email: DEMO_LOGINS.manager.email, name: 'Daniel Reyes', role: 'manager', isAdmin: true},
  inactive: {email: DEMO_LOGINS.inactive.email, name: 'Oliver Grant', role: 'rep', active: false},
  secondRep: {email: 'arjun@example.com', name: 'Arjun Mehta', role: 'rep'},
  thirdRep: {email: 'elodie@example.com', name: 'Élodie Marchand', role: 'rep'},
};

/** Returns the stored profile of each demo user, under the keys of DEMO_USERS. */
export async function findDemoUsers() {
  const entries = await Promise.all(
    Object.entries(DEMO_USERS).map(async ([key, {email}]) => [key, await findUser({email})]),
  );
  return Object.fromEntries(entries);
}

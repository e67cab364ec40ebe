import bcrypt from 'bcrypt';
import {runTeamWrite} from '../../server/src/services/sync/teamWrite.js';
import {findOrCreateTeamId, insertUser} from '../../server/src/services/userService.js';
import {DEMO_USERS} from './demoUsers.js';
import {DEMO_PASSWORD} from './logins.js';

// The password is public, so a slow hash would only delay each sign-in.
const MIN_BCRYPT_COST = 4;

export async function seedUsers() {
  const passwordHash = await bcrypt.hash(DEMO_PASSWORD, MIN_BCRYPT_COST);
  await runTeamWrite(await findOrCreateTeamId('South Coast'), async write => {
    for (const user of Object.values(DEMO_USERS)) await insertUser(write, {...user, passwordHash});
  });
}

import {SequelizeStorage, Umzug} from 'umzug';
import {getSequelize} from '../../server/src/database/connection.js';
import {User} from '../../server/src/models/index.js';
import {findDemoUsers} from './demoUsers.js';
import {SEEDERS} from './seeders.js';

/**
 * Runs the seeders that the open database has not had, and returns true. A database that had
 * users before any seeder ran is left alone, and the result is false: demo logins are public.
 */
export async function seedDemoData({configuration, now = new Date()}) {
  const sequelize = getSequelize();
  const tableName = 'demo_seeders';
  const isDemoDatabase = await sequelize.getQueryInterface().tableExists(tableName);
  if (!isDemoDatabase && (await User.count()) > 0) return false;

  await new Umzug({
    migrations: SEEDERS.map(seed => ({
      name: seed.name,
      up: async () => seed({users: await findDemoUsers(), now, configuration}),
    })),
    storage: new SequelizeStorage({sequelize, tableName, modelName: 'DemoSeeder'}),
    logger: undefined,
  }).up();
  return true;
}

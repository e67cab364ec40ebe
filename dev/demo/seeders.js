import {seedCardPhotos} from './seedCardPhotos.js';
import {seedCatalog} from './seedCatalog.js';
import {seedEnquiries} from './seedEnquiries.js';
import {seedNotifications} from './seedNotifications.js';
import {seedOrganization} from './seedOrganization.js';
import {seedSales} from './seedSales.js';
import {seedSolar} from './seedSolar.js';
import {seedUsers} from './seedUsers.js';

/**
 * Each seeder runs once per database, in this order, and is recorded under its function name.
 * It receives `{users, now, configuration}`; `users` holds profiles under the keys of DEMO_USERS.
 */
export const SEEDERS = [
  seedOrganization,
  seedUsers,
  seedCatalog,
  seedSales,
  seedNotifications,
  seedEnquiries,
  seedSolar,
  seedCardPhotos,
];

import {createMigratedDatabase} from './databases.js';

/** Migrates one template database per run; each test file works on a copy of it. */
export async function setup(project) {
  const template = await createMigratedDatabase();
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}

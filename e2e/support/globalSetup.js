import {setup as setUpTemplateDatabase} from '../../server/test/globalSetup.js';
import {startPreviewServer} from './startPreviewServer.js';

/** Builds the preview and migrates a template database, once per run. */
export async function setup(project) {
  const preview = await startPreviewServer();
  project.provide('previewUrl', preview.url);
  const dropTemplateDatabase = await setUpTemplateDatabase(project).catch(async error => {
    await preview.close();
    throw error;
  });

  return () => Promise.all([preview.close(), dropTemplateDatabase()]);
}

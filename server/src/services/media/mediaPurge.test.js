import {existsSync} from 'node:fs';
import path from 'node:path';
import {addDays, addHours} from 'date-fns';
import {expect, test} from 'vitest';
import {createClient, createLead, createUser, useTestServer} from '../../../test/index.js';
import {createMedia} from '../../../test/mediaFactories.js';
import {purgeExpiredData} from '../purgeService.js';
import {purgeMedia} from './mediaPurge.js';
import {detachMedia} from './mediaStore.js';

const testServer = useTestServer();

async function isKeptAfterPurge(mediaPath, now) {
  const {mediaDirectory} = testServer.configuration;
  await purgeExpiredData(now);
  await purgeMedia(mediaDirectory, now);
  return existsSync(path.join(mediaDirectory, path.basename(mediaPath)));
}

async function createPhotoOfDeletedLead() {
  const rep = await createUser();
  const lead = await createLead({owner: rep});
  const mediaPath = await createMedia({attachment: {access: 'lead', leadId: lead.id}});
  await createClient(rep).delete(`/leads/${lead.id}`);
  return mediaPath;
}

test('keeps an unattached file for 23 hours', async () => {
  expect(await isKeptAfterPurge(await createMedia(), addHours(new Date(), 23))).toBe(true);
});

test('removes an unattached file after 25 hours', async () => {
  expect(await isKeptAfterPurge(await createMedia(), addHours(new Date(), 25))).toBe(false);
});

test('keeps an attached file', async () => {
  const mediaPath = await createMedia({attachment: {access: 'public'}});

  expect(await isKeptAfterPurge(mediaPath, addDays(new Date(), 400))).toBe(true);
});

test('removes a detached file after 25 hours', async () => {
  const mediaPath = await createMedia({attachment: {access: 'public'}});
  await detachMedia([mediaPath]);

  expect(await isKeptAfterPurge(mediaPath, addHours(new Date(), 25))).toBe(false);
});

test('keeps the photo of a deleted lead that can still be restored', async () => {
  const mediaPath = await createPhotoOfDeletedLead();

  expect(await isKeptAfterPurge(mediaPath, addDays(new Date(), 29))).toBe(true);
});

test('removes the photo of a purged lead', async () => {
  const mediaPath = await createPhotoOfDeletedLead();

  expect(await isKeptAfterPurge(mediaPath, addDays(new Date(), 31))).toBe(false);
});

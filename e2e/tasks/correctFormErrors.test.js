import {expect, test} from 'vitest';
import {createDeal, createUser} from '../../server/test/index.js';
import {openApp, useAppHarness} from '../support/harness.js';

useAppHarness();

// Long enough to push the reason's error behind the footer of the sheet.
const DEAL_TITLE =
  'Southern Highlands Regional Aquatic Centre 420 kW with batteries and car chargers';

/** Playwright's `toBeVisible` also passes for an element that is scrolled away or covered. */
function isOnTop(locator) {
  return locator.evaluate(element => {
    const {left, bottom} = element.getBoundingClientRect();
    return element.contains(element.ownerDocument.elementFromPoint(left + 1, bottom - 1));
  });
}

/** Opens a sheet whose content is taller than the screen. */
async function openLostReasonSheet() {
  const rep = await createUser();
  await createDeal({owner: rep, title: DEAL_TITLE, stage: 'proposal'});
  const app = await openApp({user: rep, device: 'small', textScale: 2});
  await app.openTab('Deals');
  await app.press(`Stage of ${DEAL_TITLE}, Proposal`);
  await app.press('Lost');
  return app;
}

test('a failed submit scrolls the error in a sheet above its footer', async () => {
  const app = await openLostReasonSheet();

  await app.press('Mark as lost');

  const error = app.getByText('Add a reason for losing this deal');
  await expect.poll(() => isOnTop(error)).toBe(true);
});

test('a failed save scrolls its message back into a sheet', async () => {
  const app = await openLostReasonSheet();
  await app.press('No response');
  await app.withAdapters(({keyValueStorage}) => keyValueStorage.setWritesFailing(true));

  await app.press('Mark as lost');

  await expect.poll(() => isOnTop(app.getByRole('dialog').getByRole('alert'))).toBe(true);
});

test('a failed submit scrolls the error in a form above its footer', async () => {
  const app = await openApp({user: await createUser(), device: 'small', textScale: 2});
  await app.openTab('Leads');
  await app.press('Add a lead');
  await app.fill('First name', 'Ann');
  await app.fill('Email', 'ann@');

  await app.press('Save lead');

  await expect.poll(() => isOnTop(app.getByRole('alert'))).toBe(true);
});

import {getDocument} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {expect, test} from 'vitest';
import {createClient, createDeal, createLead, createTeam, useTestServer} from '../../test/index.js';
import {createProposal} from '../../test/solarFactories.js';

useTestServer();

async function readPageTexts(pdf) {
  const document = await getDocument({data: new Uint8Array(pdf)}).promise;
  const pageTexts = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    const {items} = await (await document.getPage(pageNumber)).getTextContent();
    pageTexts.push(items.map(item => item.str).join(' '));
  }
  await document.destroy();
  return pageTexts;
}

/** Resolves with the text of each page, as the deal's owner receives it. */
async function renderPages({leadValues, isLeadOfOtherRep = false, ...proposalValues}) {
  const {rep, otherRep} = await createTeam();
  const lead = await createLead({owner: isLeadOfOtherRep ? otherRep : rep, ...leadValues});
  const deal = await createDeal({owner: rep, lead});
  await createProposal({user: rep, deal, ...proposalValues});
  const {body} = await createClient(rep).get(`/deals/${deal.id}/proposal/pdf`);
  return readPageTexts(body);
}

test('prints accented names', async () => {
  const [text] = await renderPages({leadValues: {firstName: 'Thảo Zoë', lastName: 'Łącka'}});

  expect(text).toContain('Thảo Zoë Łącka');
});

test.each([
  ['Greek', 'Νίκος', 'Παππάς'],
  ['Cyrillic', 'Ольга', 'Іваненко'],
])('prints a %s name', async (_script, firstName, lastName) => {
  const [text] = await renderPages({leadValues: {firstName, lastName}});

  expect(text).toContain(`${firstName} ${lastName}`);
});

test('omits emoji', async () => {
  const [text] = await renderPages({
    lines: [{description: 'Halo ☀️ panel', quantity: 1, unitPrice: 100}],
  });

  expect(text).toContain('Halo panel');
});

test('continues 40 lines on a second page, with its headings and the total', async () => {
  const lines = Array.from({length: 40}, (_line, index) => ({
    description: `Part ${index + 1}`,
    quantity: 2,
    unitPrice: 1005,
  }));

  const pageTexts = await renderPages({lines, taxPercent: 0});

  expect(pageTexts.join(' ').match(/Part \d+/g)).toHaveLength(40);
  expect(pageTexts[1]).toMatch(/Unit price.*Part 40.*804\.00.*Page 2 of 2/);
});

test("works out the estimate's payback from the proposal's total", async () => {
  const pageTexts = await renderPages({
    lines: [{description: 'System', quantity: 1, unitPrice: 618000}],
    taxPercent: 0,
    estimate: {
      regionName: 'Sydney',
      systemSizeKw: 6.6,
      dailyYieldKwhPerKw: 3.9,
      annualUsageKwh: 7000,
      selfConsumptionPercent: 30,
      degradationPercent: 0.5,
      importTariff: 34,
      exportTariff: 5,
      pricePerKw: 999999,
      rebatePerKw: 20000,
    },
  });

  expect(pageTexts.join(' ')).toContain('4.8 years');
});

test("omits a customer whose lead is outside the caller's scope", async () => {
  const [text] = await renderPages({leadValues: {lastName: 'Hidden'}, isLeadOfOtherRep: true});

  expect(text).not.toContain('Hidden');
});

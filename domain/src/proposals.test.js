import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  calculateLineTotal,
  calculateProposalTotals,
  findUnprintableText,
  getProposalRuleErrors,
  isProposalExpired,
  listProposalTotalRows,
  PROPOSAL_DEFAULTS,
} from './proposals.js';

const buildProposal = (unitPrice, values) => ({
  ...PROPOSAL_DEFAULTS,
  lines: [{description: 'Panel', quantity: 1, unitPrice}],
  ...values,
});
const sumAmounts = amounts => amounts.reduce((sum, amount) => sum + amount, 0);

test('taxes the discounted subtotal and then subtracts the rebate', () => {
  const proposal = buildProposal(1_000_000, {discount: 50_000, taxPercent: 10, rebate: 132_000});

  expect(calculateProposalTotals(proposal)).toEqual({
    subtotal: 1_000_000,
    discount: 50_000,
    tax: 95_000,
    rebate: 132_000,
    total: 913_000,
  });
});

test('rounds half a cent of tax up', () => {
  expect(calculateProposalTotals(buildProposal(1500, {taxPercent: 8.7})).tax).toBe(131);
});

test('has a total that equals its printed parts to the cent', () => {
  const amountArbitrary = fc.integer({min: 0, max: 10_000_000});
  const proposalArbitrary = fc.record({
    lines: fc.array(
      fc.record({quantity: fc.integer({min: 1, max: 999}), unitPrice: amountArbitrary}),
      {maxLength: 40},
    ),
    discount: amountArbitrary,
    rebate: amountArbitrary,
    taxPercent: fc.integer({min: 0, max: 30_000}).map(count => count / 1000),
  });

  fc.assert(
    fc.property(proposalArbitrary, proposal => {
      const {total} = calculateProposalTotals(proposal);
      const [subtotal, ...adjustments] = listProposalTotalRows(proposal).map(row => row.amount);
      expect(subtotal).toBe(sumAmounts(proposal.lines.map(calculateLineTotal)));
      expect(total).toBe(subtotal + sumAmounts(adjustments));
      expect(Number.isSafeInteger(total) && total >= 0).toBe(true);
    }),
    {seed: 40, numRuns: 500},
  );
});

test('refuses a discount above the subtotal', () => {
  expect(getProposalRuleErrors(buildProposal(1000, {discount: 1001}))).toEqual({
    discount: 'This is more than the subtotal',
  });
});

test('refuses a rebate above the taxed price', () => {
  expect(getProposalRuleErrors(buildProposal(1000, {taxPercent: 10, rebate: 1101}))).toEqual({
    rebate: 'This is more than the price',
  });
});

test.each([
  [new Date(2027, 2, 15, 23, 59), false],
  [new Date(2027, 2, 16, 0, 0), true],
])('at %s, a proposal valid until 15 March is expired: %s', (now, isExpired) => {
  expect(isProposalExpired({expiresOn: '2027-03-15'}, now)).toBe(isExpired);
});

test.each([
  ['李明 Trading', '李明 Trading'],
  ['محمد', 'محمد'],
  ['Thảo Łącka, Kaʻahumanu', null],
  ['Ольга Παππάς प्रिया', null],
  ['6.6 kW ☀️ × 2', null],
])('for a deal titled %s, the unprintable text is %s', (title, expectedText) => {
  const content = {organization: {name: 'Acme'}, deal: {title}, proposal: buildProposal(1000)};

  expect(findUnprintableText(content)).toBe(expectedText);
});

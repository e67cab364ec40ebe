import {addDays} from 'date-fns';
import {object} from 'yup';
import {getLeadName} from './leads.js';
import {MAX_MONEY_AMOUNT} from './money.js';
import {formatLocalDate} from './periods.js';
import {
  createDateField,
  createIntegerField,
  createListField,
  createMoneyField,
  createObjectField,
  createTextField,
  requireValue,
} from './schemaFields.js';
import {projectSavings} from './solarEstimate.js';
import {createPercentField, estimateAssumptionsSchema} from './solarSettings.js';
import {createCrossFieldTest} from './validation.js';

export const MAX_PROPOSAL_LINE_COUNT = 100;
export const PROPOSAL_LINE_LIMIT_MESSAGE = `A proposal holds at most ${MAX_PROPOSAL_LINE_COUNT} items`;

const DEFAULT_VALIDITY_DAY_COUNT = 30;

/** The values of a proposal that nobody has started. */
export const PROPOSAL_DEFAULTS = {
  lines: [],
  discount: 0,
  rebate: 0,
  taxPercent: null,
  expiresOn: null,
  estimate: null,
};

/** A line copies its product's name and price, so a catalog change never alters a proposal. */
export const proposalLineSchema = createObjectField(
  {
    description: requireValue(createTextField(200), 'Add a description'),
    quantity: requireValue(createIntegerField({min: 1, max: 9999}), 'Add a quantity'),
    unitPrice: requireValue(createMoneyField(), 'Add a price'),
  },
  'Send a line as an object',
);

/** A blank adjustment is 0. */
function createAdjustmentField() {
  return createMoneyField().transform(value =>
    typeof value === 'string' && value.trim() === '' ? 0 : value,
  );
}

/** The editable fields of a proposal, each optional. */
export const proposalSchema = object({
  lines: createListField(proposalLineSchema, MAX_PROPOSAL_LINE_COUNT, PROPOSAL_LINE_LIMIT_MESSAGE),
  discount: createAdjustmentField(),
  rebate: createAdjustmentField(),
  taxPercent: createPercentField().optional(),
  expiresOn: createDateField(),
  estimate: estimateAssumptionsSchema.nullable().default(undefined),
});

export function calculateLineTotal({quantity, unitPrice}) {
  return quantity * unitPrice;
}

/**
 * Returns `{subtotal, discount, tax, rebate, total}` in minor units. Tax applies after the discount
 * and before the rebate. The discount and the rebate are capped, so the total is never negative.
 */
export function calculateProposalTotals(proposal) {
  const subtotal = proposal.lines.reduce((sum, line) => sum + calculateLineTotal(line), 0);
  const discount = Math.min(proposal.discount, subtotal);
  // An integer rate keeps an exact half of a minor unit exact, so that it rounds up.
  const taxPerMillion = Math.round((proposal.taxPercent ?? 0) * 10_000);
  const tax = Math.round(((subtotal - discount) * taxPerMillion) / 1_000_000);
  const rebate = Math.min(proposal.rebate, subtotal - discount + tax);
  return {subtotal, discount, tax, rebate, total: subtotal - discount + tax - rebate};
}

/** Returns the rows above the total as `{label, amount}`, with deductions negative. */
export function listProposalTotalRows(proposal) {
  const {subtotal, discount, tax, rebate} = calculateProposalTotals(proposal);
  return [
    {label: 'Subtotal', amount: subtotal},
    discount > 0 && {label: 'Discount', amount: -discount},
    proposal.taxPercent > 0 && {label: `Tax (${proposal.taxPercent}%)`, amount: tax},
    rebate > 0 && {label: 'Rebate', amount: -rebate},
  ].filter(Boolean);
}

/** Returns the errors of the rules that span fields, for a proposal with its patch applied. */
export function getProposalRuleErrors(proposal) {
  const totals = calculateProposalTotals(proposal);
  if (totals.subtotal + totals.tax > MAX_MONEY_AMOUNT) return {lines: 'The total is too large'};
  if (proposal.discount > totals.discount) return {discount: 'This is more than the subtotal'};
  if (proposal.rebate > totals.rebate) return {rebate: 'This is more than the price'};
  return {};
}

/** A whole proposal, as its form holds it. */
export const proposalFormSchema = proposalSchema
  .omit(['estimate'])
  .test('rules', createCrossFieldTest(getProposalRuleErrors));

export function getDefaultExpiryDate(now) {
  return formatLocalDate(addDays(now, DEFAULT_VALIDITY_DAY_COUNT));
}

/** A proposal is valid to the end of its local expiry date. */
export function isProposalExpired({expiresOn}, now) {
  return expiresOn !== null && expiresOn < formatLocalDate(now);
}

/** Returns the projection of a proposal's estimate, with the proposal's total as the price. */
export function projectProposalSavings(proposal) {
  return projectSavings(proposal.estimate, {quotedPrice: calculateProposalTotals(proposal).total});
}

// A letter outside the scripts of the PDF's fonts.
const UNPRINTABLE_LETTER_PATTERN =
  /[^\P{L}\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}\p{Script=Devanagari}\p{Script=Common}]/u;

/** Returns the first text of a proposal's PDF that would print with boxes for letters, or null. */
export function findUnprintableText({organization, deal, lead, proposal}) {
  const texts = [
    ...(lead ? [getLeadName(lead), lead.company, lead.address] : []),
    deal.title,
    ...proposal.lines.map(line => line.description),
    proposal.estimate?.regionName,
    organization.name,
  ];
  return texts.find(text => text && UNPRINTABLE_LETTER_PATTERN.test(text)) ?? null;
}

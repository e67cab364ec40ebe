import {
  FieldValidationError,
  getProposalRuleErrors,
  PROPOSAL_DEFAULTS,
  proposalSchema,
  validateFields,
} from '@sunward/domain';
import {User} from '../../models/index.js';
import {getOrganization} from '../organizationService.js';
import {createRateLimiter} from '../rateLimiter.js';
import {DEAL_RECORD_PRECONDITION_FIELDS, saveDealRecord} from '../sync/dealRecords.js';
import {findRecords, getVisibleRecord} from '../sync/recordReads.js';
import {getLiveRecordScope} from '../sync/recordScope.js';
import {renderProposalPdf} from './renderProposalPdf.js';

const saveProposalSchema = proposalSchema.shape(DEAL_RECORD_PRECONDITION_FIELDS);
const pdfLimiter = createRateLimiter({name: 'proposal-pdf', maxCount: 30, windowSeconds: 60});

export function saveProposal(context, dealId, input) {
  return saveDealRecord(context, 'proposals', {
    dealId,
    input: validateFields(saveProposalSchema, input),
    defaults: PROPOSAL_DEFAULTS,
    getRuleErrors: getProposalRuleErrors,
  });
}

/** Returns the PDF of a deal's proposal. It names the customer only if `user` can see the lead. */
export async function getProposalPdf({user}, dealId) {
  await pdfLimiter.consume(user.id);
  const deal = await getVisibleRecord(user, 'deals', dealId);
  const proposal = await getVisibleRecord(user, 'proposals', dealId);
  if (proposal.lines.length === 0) throw new FieldValidationError({lines: 'Add an item first'});

  const [lead] = await findRecords('leads', {
    ...getLiveRecordScope(user, 'leads'),
    id: deal.leadId,
  });
  const owner = await User.findByPk(deal.ownerId, {attributes: ['name', 'email'], raw: true});
  return renderProposalPdf({organization: await getOrganization(), deal, lead, owner, proposal});
}

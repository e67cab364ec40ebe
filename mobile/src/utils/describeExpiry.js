import {isProposalExpired} from '@sunward/domain';
import {formatDate} from './formatDate';

/** Returns "Valid until 15 Mar" or "Expired 15 Mar", or null without an expiry date. */
export function describeExpiry(proposal) {
  if (!proposal.expiresOn) return null;
  const prefix = isProposalExpired(proposal, new Date()) ? 'Expired' : 'Valid until';
  return `${prefix} ${formatDate(proposal.expiresOn)}`;
}

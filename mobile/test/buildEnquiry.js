import {randomUUID} from 'node:crypto';

/** Returns an enquiry as the manager's queue receives it. */
export function buildEnquiry(fields) {
  return {
    id: randomUUID(),
    reference: 'K7RW-4H2X',
    kind: 'quote',
    status: 'open',
    name: 'Hannah Brooks',
    phone: '+61491579212',
    email: null,
    message: 'Please call me',
    productName: 'Reserve 13',
    quantity: 2,
    postcode: '0800',
    leadId: null,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

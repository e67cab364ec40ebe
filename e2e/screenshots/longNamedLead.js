import {createLead} from '../../server/test/factories.js';

export const LONG_NAME = 'Maria-Antonietta Featherstonehaugh-Papadopoulos';

/** Creates a lead of `owner` with long text in every field and a follow-up that is long overdue. */
export function createLongNamedLead(owner) {
  return createLead({
    owner,
    firstName: 'Maria-Antonietta',
    lastName: 'Featherstonehaugh-Papadopoulos',
    company: 'Northern Tablelands Dairy and Cold Storage Cooperative',
    phone: '+61491579212',
    email: 'maria-antonietta.featherstonehaugh@accounts.example.com',
    address: 'Lot 14, 2280 Wollomombi Falls Access Road, Hillgrove',
    postcode: '2350',
    systemSizeKw: 420.5,
    nextFollowUpAt: '2024-09-25T00:30:00.000Z',
  });
}

import {Enquiry} from '../src/models/index.js';
import {createReference} from '../src/services/enquiryReferences.js';

/** Creates an open enquiry without alerting anyone. */
export async function createEnquiry(values = {}) {
  const enquiry = await Enquiry.create({
    reference: createReference(),
    kind: 'enquiry',
    status: 'open',
    name: 'Hannah Brooks',
    phone: '+61491579212',
    message: 'Please call me',
    ...values,
  });
  return enquiry.get({plain: true});
}

import {getIdempotency} from '../middleware/getIdempotency.js';
import * as enquirySubmissionService from '../services/enquirySubmissionService.js';

export async function submitEnquiry(request, response) {
  const options = {address: request.ip, idempotency: getIdempotency(request)};
  response.status(201).json(await enquirySubmissionService.submitEnquiry(request.body, options));
}

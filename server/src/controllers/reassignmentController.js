import * as bulkReassignmentService from '../services/bulkReassignmentService.js';

export async function reassignRecords({context, body}, response) {
  response.json(await bulkReassignmentService.reassignRecords(context, body));
}

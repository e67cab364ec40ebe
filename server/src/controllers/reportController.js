import * as reportService from '../services/reports/reportService.js';

export async function getReport({context, query}, response) {
  response.json(await reportService.getReport(context, query));
}

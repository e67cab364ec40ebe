import * as proposalService from '../services/proposals/proposalService.js';
import * as siteSurveyService from '../services/siteSurveyService.js';
import * as solarSettingsService from '../services/solarSettingsService.js';

export async function getSolarSettings(_request, response) {
  response.json(await solarSettingsService.getSolarSettings());
}

export async function replaceSolarSettings({body}, response) {
  response.json(await solarSettingsService.replaceSolarSettings(body));
}

export async function saveSiteSurvey({context, params, body}, response) {
  response.json(await siteSurveyService.saveSiteSurvey(context, params.id, body));
}

export async function createSitePhoto({context, params, body}, response) {
  response.status(201).json(await siteSurveyService.createSitePhoto(context, params.id, body));
}

export async function deleteSitePhoto({context, params}, response) {
  response.json(await siteSurveyService.deleteSitePhoto(context, params.id));
}

export async function saveProposal({context, params, body}, response) {
  response.json(await proposalService.saveProposal(context, params.id, body));
}

export async function getProposalPdf({context, params}, response) {
  const pdf = await proposalService.getProposalPdf(context, params.id);
  response.attachment('proposal.pdf').send(pdf);
}

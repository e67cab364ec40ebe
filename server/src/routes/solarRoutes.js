import {Router} from 'express';
import * as solarController from '../controllers/solarController.js';
import {authenticate, requireAdmin} from '../middleware/authenticate.js';

export const solarRoutes = Router();

solarRoutes.get('/solar-settings', solarController.getSolarSettings);
solarRoutes.put(
  '/solar-settings',
  authenticate,
  requireAdmin,
  solarController.replaceSolarSettings,
);
solarRoutes.patch('/deals/:id/site-survey', authenticate, solarController.saveSiteSurvey);
solarRoutes.post('/deals/:id/site-photos', authenticate, solarController.createSitePhoto);
solarRoutes.delete('/site-photos/:id', authenticate, solarController.deleteSitePhoto);
solarRoutes.patch('/deals/:id/proposal', authenticate, solarController.saveProposal);
solarRoutes.get('/deals/:id/proposal/pdf', authenticate, solarController.getProposalPdf);

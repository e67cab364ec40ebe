import {Router} from 'express';
import * as csvExportController from '../controllers/csvExportController.js';
import {authenticate, requireManager} from '../middleware/authenticate.js';

export const csvExportRoutes = Router();

csvExportRoutes.get('/leads/export', authenticate, requireManager, csvExportController.exportLeads);
csvExportRoutes.get('/deals/export', authenticate, requireManager, csvExportController.exportDeals);

import {Router} from 'express';
import * as dealController from '../controllers/dealController.js';
import {authenticate} from '../middleware/authenticate.js';

export const dealRoutes = Router();

dealRoutes.get('/deals', authenticate, dealController.listDeals);
dealRoutes.post('/deals', authenticate, dealController.createDeal);
dealRoutes.get('/deals/:id', authenticate, dealController.getDeal);
dealRoutes.patch('/deals/:id', authenticate, dealController.updateDeal);
dealRoutes.post('/leads/:id/convert', authenticate, dealController.convertLead);
dealRoutes.get('/stage-changes', authenticate, dealController.listStageChanges);

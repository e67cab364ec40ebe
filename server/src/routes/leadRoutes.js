import {Router} from 'express';
import * as leadController from '../controllers/leadController.js';
import {authenticate} from '../middleware/authenticate.js';

export const leadRoutes = Router();

leadRoutes.get('/leads', authenticate, leadController.listLeads);
leadRoutes.post('/leads', authenticate, leadController.createLead);
leadRoutes.get('/leads/:id', authenticate, leadController.getLead);
leadRoutes.patch('/leads/:id', authenticate, leadController.updateLead);
leadRoutes.delete('/leads/:id', authenticate, leadController.deleteLead);
leadRoutes.post('/leads/:id/restore', authenticate, leadController.restoreLead);

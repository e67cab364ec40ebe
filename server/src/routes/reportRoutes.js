import {Router} from 'express';
import * as reportController from '../controllers/reportController.js';
import {authenticate} from '../middleware/authenticate.js';

export const reportRoutes = Router();

reportRoutes.get('/reports', authenticate, reportController.getReport);

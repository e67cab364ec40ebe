import {Router} from 'express';
import * as activityController from '../controllers/activityController.js';
import {authenticate} from '../middleware/authenticate.js';

export const activityRoutes = Router();

activityRoutes.get('/activities', authenticate, activityController.listActivities);
activityRoutes.post('/activities', authenticate, activityController.createActivity);

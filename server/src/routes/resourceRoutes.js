import {Router} from 'express';
import * as resourceController from '../controllers/resourceController.js';
import {authenticateIfTokenPresent} from '../middleware/authenticateIfTokenPresent.js';

export const resourceRoutes = Router();

resourceRoutes.get('/resources', authenticateIfTokenPresent, resourceController.listResources);

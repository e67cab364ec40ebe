import {Router} from 'express';
import * as syncController from '../controllers/syncController.js';
import {authenticate} from '../middleware/authenticate.js';

export const syncRoutes = Router();

syncRoutes.get('/sync', authenticate, syncController.pullChanges);

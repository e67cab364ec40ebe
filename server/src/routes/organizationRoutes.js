import {Router} from 'express';
import * as organizationController from '../controllers/organizationController.js';

export const organizationRoutes = Router();

organizationRoutes.get('/organization', organizationController.getOrganization);

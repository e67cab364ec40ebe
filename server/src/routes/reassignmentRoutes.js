import {Router} from 'express';
import * as reassignmentController from '../controllers/reassignmentController.js';
import {authenticate, requireManager} from '../middleware/authenticate.js';

export const reassignmentRoutes = Router();

reassignmentRoutes.post(
  '/reassignments',
  authenticate,
  requireManager,
  reassignmentController.reassignRecords,
);

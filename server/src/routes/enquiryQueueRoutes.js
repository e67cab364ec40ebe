import {Router} from 'express';
import * as queueController from '../controllers/enquiryQueueController.js';
import {authenticate, requireManager} from '../middleware/authenticate.js';

const managerOnly = [authenticate, requireManager];

export const enquiryQueueRoutes = Router();

enquiryQueueRoutes.get('/enquiries', managerOnly, queueController.listEnquiries);
enquiryQueueRoutes.get('/enquiries/summary', managerOnly, queueController.getQueueSummary);
enquiryQueueRoutes.get('/enquiries/:id', managerOnly, queueController.getEnquiry);
enquiryQueueRoutes.patch('/enquiries/:id', managerOnly, queueController.updateEnquiryStatus);
enquiryQueueRoutes.post('/enquiries/:id/convert', managerOnly, queueController.convertEnquiry);

import {Router} from 'express';
import * as enquirySubmissionController from '../controllers/enquirySubmissionController.js';

export const enquirySubmissionRoutes = Router();

enquirySubmissionRoutes.post('/enquiries', enquirySubmissionController.submitEnquiry);

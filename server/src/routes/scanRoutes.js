import {Router} from 'express';
import * as scanController from '../controllers/scanController.js';
import {authenticate} from '../middleware/authenticate.js';
import {BYTES_PER_MEGABYTE, createUploadMiddleware} from '../middleware/upload.js';

const readUpload = createUploadMiddleware({maxByteCount: 5 * BYTES_PER_MEGABYTE});

export const scanRoutes = Router();

scanRoutes.post('/scan', authenticate, readUpload, scanController.scanCard);

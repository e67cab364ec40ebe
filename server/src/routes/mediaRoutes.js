import {Router} from 'express';
import * as mediaController from '../controllers/mediaController.js';
import {authenticate} from '../middleware/authenticate.js';
import {authorizeMedia} from '../middleware/authorizeMedia.js';
import {BYTES_PER_MEGABYTE, createUploadMiddleware} from '../middleware/upload.js';

const readUpload = createUploadMiddleware({maxByteCount: BYTES_PER_MEGABYTE});

export const mediaRoutes = Router();

mediaRoutes.post('/media', authenticate, readUpload, mediaController.uploadPhoto);
mediaRoutes.get('/media/:name', authorizeMedia, mediaController.sendMedia);
mediaRoutes.put('/leads/:id/card-image', authenticate, mediaController.setCardImage);

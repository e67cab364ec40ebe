import {MAX_IMPORT_MEGABYTE_COUNT} from '@sunward/domain';
import {Router} from 'express';
import * as leadImportController from '../controllers/leadImportController.js';
import {authenticate, requireManager} from '../middleware/authenticate.js';
import {BYTES_PER_MEGABYTE, createUploadMiddleware} from '../middleware/upload.js';

const readUpload = createUploadMiddleware({
  maxByteCount: MAX_IMPORT_MEGABYTE_COUNT * BYTES_PER_MEGABYTE,
  isStoredOnDisk: true,
});

export const leadImportRoutes = Router();

leadImportRoutes.use('/lead-imports', authenticate, requireManager);
leadImportRoutes.get('/lead-imports', leadImportController.listLeadImports);
leadImportRoutes.post('/lead-imports', readUpload, leadImportController.startLeadImport);
leadImportRoutes.post('/lead-imports/preview', readUpload, leadImportController.previewLeadImport);
leadImportRoutes.get('/lead-imports/:id', leadImportController.getLeadImport);

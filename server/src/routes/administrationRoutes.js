import {CATALOG_UPLOAD_RULES, getMaxUploadByteCount} from '@sunward/domain';
import {Router} from 'express';
import * as catalogController from '../controllers/catalogAdministrationController.js';
import * as organizationController from '../controllers/organizationController.js';
import * as userController from '../controllers/userAdministrationController.js';
import {authenticate, requireAdmin} from '../middleware/authenticate.js';
import {createUploadMiddleware} from '../middleware/upload.js';

export const administrationRoutes = Router();

administrationRoutes.use('/admin', authenticate, requireAdmin);

administrationRoutes.get('/admin/users', userController.listUsers);
administrationRoutes.post('/admin/users', userController.createUser);
administrationRoutes.get('/admin/users/:id', userController.getUser);
administrationRoutes.patch('/admin/users/:id', userController.editUser);
administrationRoutes.post('/admin/users/:id/deactivate', userController.deactivateUser);
administrationRoutes.post('/admin/users/:id/reactivate', userController.reactivateUser);
administrationRoutes.post('/admin/users/:id/password-code', userController.issuePasswordCode);
administrationRoutes.delete('/admin/users/:id/sessions', userController.signOutDevices);

administrationRoutes.patch('/admin/organization', organizationController.updateOrganization);
administrationRoutes.get(
  '/admin/organization/options',
  organizationController.listOrganizationOptions,
);

administrationRoutes.post('/admin/products', catalogController.createProduct);
administrationRoutes.patch('/admin/products/:id', catalogController.updateProduct);
administrationRoutes.delete('/admin/products/:id', catalogController.deleteProduct);
administrationRoutes.post('/admin/resources', catalogController.createResource);
administrationRoutes.patch('/admin/resources/:id', catalogController.updateResource);
administrationRoutes.delete('/admin/resources/:id', catalogController.deleteResource);

for (const kind of Object.keys(CATALOG_UPLOAD_RULES)) {
  administrationRoutes.post(
    `/admin/uploads/${kind}`,
    createUploadMiddleware({maxByteCount: getMaxUploadByteCount(kind), isStoredOnDisk: true}),
    (request, response) => catalogController.uploadFile(request, response, kind),
  );
}

import {Router} from 'express';
import * as notificationController from '../controllers/notificationController.js';
import {authenticate} from '../middleware/authenticate.js';

export const notificationRoutes = Router();

notificationRoutes.post('/devices', authenticate, notificationController.registerDevice);
notificationRoutes.get('/notifications', authenticate, notificationController.listNotifications);
notificationRoutes.post(
  '/notifications/read',
  authenticate,
  notificationController.markNotificationsRead,
);
notificationRoutes.patch(
  '/notifications/:id',
  authenticate,
  notificationController.updateNotification,
);

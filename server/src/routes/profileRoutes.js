import {Router} from 'express';
import * as profileController from '../controllers/profileController.js';
import {authenticate} from '../middleware/authenticate.js';

export const profileRoutes = Router();

profileRoutes.patch('/profile', authenticate, profileController.updateProfile);
profileRoutes.post('/profile/password', authenticate, profileController.changePassword);

import {Router} from 'express';
import * as authController from '../controllers/authController.js';

export const authRoutes = Router();

authRoutes.post('/auth/login', authController.logIn);
authRoutes.post('/auth/refresh', authController.refreshTokens);
authRoutes.post('/auth/logout', authController.logOut);
authRoutes.post('/auth/set-password', authController.setPassword);

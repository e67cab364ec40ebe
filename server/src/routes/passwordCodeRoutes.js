import {Router} from 'express';
import * as passwordCodeController from '../controllers/passwordCodeController.js';

export const passwordCodeRoutes = Router();

passwordCodeRoutes.post('/auth/set-password', passwordCodeController.setPassword);

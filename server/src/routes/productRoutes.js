import {Router} from 'express';
import * as productController from '../controllers/productController.js';

export const productRoutes = Router();

productRoutes.get('/products', productController.listProducts);
productRoutes.get('/products/:id', productController.getProduct);

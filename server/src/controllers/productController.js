import * as productService from '../services/productService.js';

export async function listProducts({query}, response) {
  response.json(await productService.listProducts(query));
}

export async function getProduct({params}, response) {
  response.json(await productService.getProduct(params.id));
}

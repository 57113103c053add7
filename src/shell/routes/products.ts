import { route, type Route } from './route';

export const productsRoutes: Route[] = [
  route(
    'Products',
    'products',
    async () => (await import('@/features/products/products-screen')).ProductsScreen,
  ),
  route(
    'NewProduct',
    'products/new',
    async () => (await import('@/features/product-form/new-product-screen')).NewProductScreen,
  ),
  route(
    'EditProduct',
    'products/:id',
    async () => (await import('@/features/product-form/edit-product-screen')).EditProductScreen,
  ),
];

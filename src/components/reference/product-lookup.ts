import type { ProductLookup } from '@/store/reference/product-lookup';

export const productLookup: ProductLookup = { find: async () => null };

import { openList } from '@/platform/reference';
import { BundledLookup } from '@/store/reference/bundled-lookup';
import type { ProductLookup } from '@/store/reference/product-lookup';

export const productLookup: ProductLookup = new BundledLookup(openList);

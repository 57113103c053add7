import type { ListName } from '@/store/reference/tables';
import barcodes from '../../../generated/reference/barcodes.db';
import generic from '../../../generated/reference/generic.db';

/** Metro names each by a hash of its content, which is how an update replaces a list. */
export const LIST_ASSETS: Record<ListName, string | number> = { generic, barcodes };

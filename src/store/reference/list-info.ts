import type { BarcodeListInfo, GenericListInfo } from '@/domain/reference/list-info';
import type { ListName, OpenList } from './tables';

export interface InfoOf {
  generic: GenericListInfo;
  barcodes: BarcodeListInfo;
}

export async function loadListInfo<List extends ListName>(open: OpenList, list: List): Promise<InfoOf[List]> {
  const { rows } = await (await open(list)).execute('SELECT json FROM info');
  return JSON.parse(String(rows[0]?.json)) as InfoOf[List];
}

import type { Sql } from '@/store/ports';
import type { ListName, OpenList } from '@/store/reference/tables';

/** Shares one connection for each list. A list that failed to open is tried again when it is next needed. */
export function openOnce(open: OpenList): OpenList {
  const opened = new Map<ListName, Promise<Sql>>();
  return (list) => {
    let opening = opened.get(list);
    if (!opening) {
      opened.set(list, (opening = open(list)));
      opening.catch(() => opened.delete(list));
    }
    return opening;
  };
}

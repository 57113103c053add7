import { replaceEqualDeep } from '@tanstack/react-query';

/** For `memo`, where props are built anew from what was read. Functions must be the very same. */
export function hasSameData<Props>(before: Props, after: Props): boolean {
  return replaceEqualDeep(before, after) === before;
}

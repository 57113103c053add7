import { foldText } from '../text/fold';

export function byName(a: { readonly name: string }, b: { readonly name: string }): number {
  const [first, second] = [foldText(a.name), foldText(b.name)];
  return first < second ? -1 : Number(first > second);
}

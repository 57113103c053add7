/** True where one letter is wrong, missing, extra or swapped with the next. */
export function isOneSlipApart(a: string, b: string): boolean {
  if (a === b || Math.abs(a.length - b.length) > 1) return false;
  let at = 0;
  while (a[at] === b[at]) at++;
  if (a.length > b.length) return a.slice(at + 1) === b.slice(at);
  if (a.length < b.length) return a.slice(at) === b.slice(at + 1);
  const swapped = a[at] === b[at + 1] && a[at + 1] === b[at];
  return swapped ? a.slice(at + 2) === b.slice(at + 2) : a.slice(at + 1) === b.slice(at + 1);
}

/** Every spelling one slip away, for looking up in an index that cannot be scanned. */
export function slipsOf(word: string): string[] {
  const slips = new Set<string>();
  for (let at = 0; at <= word.length; at++) {
    const [head, tail] = [word.slice(0, at), word.slice(at)];
    slips.add(head + tail.slice(1)).add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of 'abcdefghijklmnopqrstuvwxyz') {
      slips.add(head + letter + tail).add(head + letter + tail.slice(1));
    }
  }
  slips.delete(word);
  return [...slips];
}

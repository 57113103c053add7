import { decodeHTMLStrict } from 'entities';
import { MAX_NAME_LENGTH } from '@/domain/text/name';

const INITIALS = /^(?:BBQ|UHT|USDA|USA|US|UK|AOP|AOC|IGP|DOP|BLT|IPA|KFC|XL|XXL|II|III|DHA|GMO|PB)$/;
const SMALL_WORDS = /^(?:and|with|in|of|or|de|du|des|et|au|aux|à|la|con|y|und|mit)$/;

/** "KELLOGG'S BBQ CHIPS WITH SALT" becomes "Kellogg's BBQ Chips with Salt". */
export function calmed(text: string): string {
  return text.replace(/\p{L}+/gu, (word, at: number) => {
    if (INITIALS.test(word)) return word;
    const lower = word.toLowerCase();
    const before = text.slice(Math.max(0, at - 2), at);
    const isEnding = /\d$/.test(before) || (/\p{L}['’]$/u.test(before) && word.length <= 2);
    if (isEnding || (at > 0 && SMALL_WORDS.test(lower))) return lower;
    return /^mc.{3}/.test(lower) ? `Mc${capitalised(lower.slice(2))}` : capitalised(lower);
  });
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function isShouting(text: string): boolean {
  const capitals = text.match(/\p{Lu}/gu)?.length ?? 0;
  // A few small letters, as in "500g", do not make a name quiet.
  return capitals >= 4 && capitals > 4 * (text.match(/\p{Ll}/gu)?.length ?? 0);
}

function shortened(text: string): string {
  const letters = text.length > MAX_NAME_LENGTH ? Array.from(text) : [];
  if (letters.length <= MAX_NAME_LENGTH) return text;
  const start = letters.slice(0, MAX_NAME_LENGTH - 1).join('');
  return `${start.replace(/[\s,;:(-]+\S{0,15}$/, '')}…`;
}

/** A name or brand as a form would accept it. Null where it has no letter, and so names nothing. */
export function readableName(raw: string): string | null {
  // Some rows were escaped twice on their way into the source.
  const text = decodeHTMLStrict(decodeHTMLStrict(raw))
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200b\ufffd]+/gu, ' ')
    .replace(/^[ ,;:-]+|[ ,;:-]+$/g, '');
  if (!/\p{L}/u.test(text)) return null;
  return shortened(isShouting(text) ? calmed(text) : capitalised(text));
}

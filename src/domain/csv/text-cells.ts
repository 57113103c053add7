// What a spreadsheet would run as a formula, or turn into a number or a date. Apostrophes before it
// count too, so that taking one off again always gives the original.
const NOT_KEPT_AS_TEXT = /^'*(?:\s*[=+\-@＝＋－＠]|[\d.][\d\s.,:/%eE+-]*$)/;

/** Text for a cell, behind an apostrophe where a spreadsheet would not leave it alone. */
export function guardText(text: string): string {
  return NOT_KEPT_AS_TEXT.test(text) ? `'${text}` : text;
}

/** A cell's text on one line, without the apostrophe of `guardText`. */
export function readText(cell: string): string {
  const text = cell.startsWith("'") && NOT_KEPT_AS_TEXT.test(cell) ? cell.slice(1) : cell;
  return text
    .replace(/[\u0000-\u001f\u007f]+/g, ' ')
    .normalize('NFC')
    .trim();
}

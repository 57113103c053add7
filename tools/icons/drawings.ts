const GREEN = '#1B7546';
const MINT = '#6FD19A';
const CREAM = '#F5F4EE';

interface Inks {
  readonly bowl: string;
  readonly tag: string;
  readonly leaf: string;
}

const ON_GREEN: Inks = { bowl: CREAM, tag: CREAM, leaf: MINT };

const svg = (content: string, width: number = 1024): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} 1024">${content}</svg>\n`;

/** A bowl that holds a leaf and a price tag. At scale 1 it lies within 360 of the centre. */
function bowl({ bowl, tag, leaf }: Inks, scale: number = 1): string {
  return `<g transform="translate(512 512) scale(${scale})">
<clipPath id="above"><rect x="-400" y="-400" width="800" height="392"/></clipPath>
<g clip-path="url(#above)">
<path fill="${leaf}" fill-rule="evenodd" transform="translate(-62 44) rotate(-33)"
d="M0 0C-150-90-130-250 0-350C130-250 150-90 0 0ZM-9-14H9L3-230H-3Z"/>
<path fill="${tag}" fill-rule="evenodd" transform="translate(76 16) rotate(22)"
d="M-92 60V-206q0-18 12-31L-19-306q19-20 38 0L80-237q12 13 12 31V60ZM0-245a27 27 0 1 0 .1 0Z"/>
</g>
<path fill="${bowl}" d="M-280 20H280q26 0 24 26C294 150 226 232 128 270V284q0 26-26 26H-102q-26 0-26-26V270C-226 232-294 150-304 46q-2-26 24-26Z"/>
</g>`;
}

const tile = (radius: number): string => `<rect width="1024" height="1024" rx="${radius}" fill="${GREEN}"/>`;

export const SQUARE_ICON: string = svg(tile(0) + bowl(ON_GREEN, 1.12));
export const ROUNDED_ICON: string = svg(tile(228) + bowl(ON_GREEN, 1.12));
/** Android may crop everything outside the middle 66 of 108 parts. */
export const ADAPTIVE_FOREGROUND: string = svg(bowl(ON_GREEN, 0.74));
export const MONOCHROME: string = svg(bowl({ bowl: '#FFF', tag: '#FFF', leaf: '#FFF' }, 0.74));

/** For Android's widget picker. Bars stand for the text, so that one picture serves every language. */
export function widgetSketch(columns: 1 | 2): string {
  const bar = (x: number, y: number, width: number, height: number, fill: string): string =>
    `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${height / 2}" fill="${fill}"/>`;
  const nutrients = [250, 480, 710].map(
    (y) => bar(1180, y, 380, 64, '#C9CEC8') + bar(1700, y, 230, 64, '#5C645E'),
  );
  return svg(
    `<rect width="${1024 * columns}" height="1024" rx="150" fill="#FFF"/>` +
      bar(110, 130, 360, 64, '#C9CEC8') +
      bar(110, 290, 560, 170, '#171B18') +
      bar(110, 590, 804, 56, '#E2E4DD') +
      bar(110, 590, 520, 56, GREEN) +
      bar(110, 800, 420, 64, '#5C645E') +
      (columns === 2 ? nutrients.join('') : ''),
    1024 * columns,
  );
}

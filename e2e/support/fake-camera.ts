import { writeFileSync } from 'node:fs';
import { chromiumPath } from './chromium';

export const FRAME = { width: 640, height: 480 };

/** Launch options for a Chromium whose camera shows this file. It reads the file each time the camera starts. */
export function cameraShowing(file) {
  return {
    executablePath: chromiumPath(),
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`],
  };
}

/** Writes one grey frame, a byte a pixel, as a video. */
export function writeFrame(file, luma) {
  const header = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  writeFileSync(file, Buffer.concat([Buffer.from(header), luma, Buffer.alloc(luma.length / 2, 128)]));
}

// Each digit is four runs of bars and spaces. Even parity is the same runs backwards.
const RUNS = '3211 2221 2122 1411 1132 1231 1114 1312 1213 3112'.split(' ');
const EAN13_PARITY = 'oooooo ooeoee ooeeoe ooeeeo oeooee oeeooe oeeeoo oeoeoe oeoeeo oeeoeo'.split(' ');
const UPCE_PARITY = 'eeeooo eeoeoo eeooeo eeoooe eoeeoo eooeeo eoooee eoeoeo eoeooe eooeoe'.split(' ');

const runsOf = (digits, parity = '') =>
  [...digits]
    .map((digit, at) => (parity[at] === 'e' ? [...RUNS[digit]].reverse().join('') : RUNS[digit]))
    .join('');
const twoHalves = (left, right, parity) => `111${runsOf(left, parity)}11111${runsOf(right)}111`;

const SYMBOLOGIES = {
  'EAN-13': (digits) => twoHalves(digits.slice(1, 7), digits.slice(7), EAN13_PARITY[digits[0]]),
  'UPC-A': (digits) => twoHalves(digits.slice(0, 6), digits.slice(6)),
  'EAN-8': (digits) => twoHalves(digits.slice(0, 4), digits.slice(4)),
  'UPC-E': (digits) => `111${runsOf(digits.slice(1, 7), UPCE_PARITY[digits[7]])}111111`,
};

const PIXELS_PER_MODULE = 4;
const PAPER = 235;

export function blankFrame() {
  return Buffer.alloc(FRAME.width * FRAME.height, PAPER);
}

export function barcodeFrame(symbology, digits) {
  const row = [...SYMBOLOGIES[symbology](digits)].flatMap((run, at) =>
    Array(run * PIXELS_PER_MODULE).fill(at % 2 === 0 ? 16 : PAPER),
  );
  const luma = blankFrame();
  for (let y = 140; y < 340; y++) luma.set(row, y * FRAME.width + (FRAME.width - row.length) / 2);
  return luma;
}

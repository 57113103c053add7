import { expect, test } from 'vitest';
import { placeLabels } from './axis-labels';

const labels = [...'abcdefg'].map((text, index) => ({ text, at: index / 6 }));
const place = (width) =>
  placeLabels(
    labels,
    (at) => at * width,
    () => 40,
    width,
  );

test('labels stay inside the chart, and are thinned evenly where they would collide', () => {
  expect(place(600).map(({ left }) => left)).toEqual([0, 80, 180, 280, 380, 480, 560]);
  expect(place(240).map(({ text }) => text)).toEqual(['a', 'c', 'e', 'g']);
  expect(place(50).map(({ text }) => text)).toEqual(['a']);
});

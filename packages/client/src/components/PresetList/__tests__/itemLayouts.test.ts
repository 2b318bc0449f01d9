import { computeRevealOffset } from '../itemLayouts';

const row = { index: 20, offset: 1000, length: 50 };
const VIEWPORT_HEIGHT = 450;

it.each([
  ['leaves a visible row where it is', 700, 700],
  ['moves a row that is cut at the bottom just into view', 580, 600],
  ['moves a row that is cut at the top just into view', 1020, 1000],
  ['centers a hidden row', 0, 800]
])('%s', (_behavior, scrollOffset, expectedOffset) => {
  expect(computeRevealOffset(row, scrollOffset, VIEWPORT_HEIGHT)).toBe(
    expectedOffset
  );
});

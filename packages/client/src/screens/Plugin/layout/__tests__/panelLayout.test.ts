import fc from 'fast-check';

import type { Frame, Size } from '../frame';
import { computePanelLayout, type PanelLayout } from '../panelLayout';
import {
  expectForAllSizes,
  isInside,
  isOverlapping,
  SUPPORTED_SIZES,
  TOLERANCE
} from './layoutChecks';

const UNDERSIZED_SIZES = fc.record({
  width: fc.integer({ min: 1, max: 499 }),
  height: fc.integer({ min: 1, max: 223 })
});
const ALL_SIZES = fc.oneof(SUPPORTED_SIZES, UNDERSIZED_SIZES);

/** Returns the frame of every control, in the panel's coordinates. */
function listControlFrames(layout: PanelLayout): Frame[] {
  const { wordmark, presetBar, undoRedo, field, toolbar, knobs, knobLayout } =
    layout;
  const knobFrames = [...knobLayout.cells, knobLayout.pageButton].map(
    (frame) => frame && { ...frame, x: knobs.x + frame.x, y: knobs.y + frame.y }
  );
  return [wordmark, presetBar, undoRedo, field, toolbar, ...knobFrames].filter(
    (frame) => frame !== null
  );
}

function expectForAllLayouts(
  predicate: (layout: PanelLayout, viewSize: Size) => boolean
) {
  expectForAllSizes(ALL_SIZES, (size) =>
    predicate(computePanelLayout(size), size)
  );
}

describe('at any view size', () => {
  it('fills the view exactly', () => {
    expectForAllLayouts(
      ({ size, scale }, { width, height }) =>
        Math.hypot(size.width * scale - width, size.height * scale - height) <
        TOLERANCE
    );
  });

  it('keeps every control inside the panel', () => {
    expectForAllLayouts((layout) =>
      listControlFrames(layout).every((frame) => isInside(frame, layout.size))
    );
  });

  it('overlaps no two controls', () => {
    expectForAllLayouts((layout) =>
      listControlFrames(layout).every(
        (frame, index, frames) =>
          !frames.slice(index + 1).some((other) => isOverlapping(frame, other))
      )
    );
  });

  it('makes the field a square of at least 88 pt', () => {
    expectForAllLayouts(
      ({ field }) =>
        field.width === field.height && field.width >= 88 - TOLERANCE
    );
  });

  it('makes every control at least 44 pt in both dimensions', () => {
    expectForAllLayouts((layout) =>
      listControlFrames(layout).every(
        ({ width, height }) => Math.min(width, height) >= 44 - TOLERANCE
      )
    );
  });

  it('gives each of the five toolbar buttons 56 pt for its label', () => {
    expectForAllLayouts(({ toolbar }) => toolbar.width >= 5 * 56);
  });

  it('leaves at least 100 pt for the preset name between the arrows', () => {
    expectForAllLayouts(({ presetBar }) => presetBar.width >= 44 + 100 + 44);
  });

  it('makes every dial at least 44 pt wide', () => {
    expectForAllLayouts(
      ({ knobLayout }) => 2 * knobLayout.dial.radius >= 44 - TOLERANCE
    );
  });

  it("keeps a dial's modulation arc and label inside its cell", () => {
    expectForAllLayouts(({ knobLayout: { cells, dial } }) => {
      const y = dial.centerY - dial.modulationRadius;
      const bounds = {
        x: dial.centerX - dial.modulationRadius,
        y,
        width: 2 * dial.modulationRadius,
        height: dial.labelTop + dial.labelHeight - y
      };
      return isInside(bounds, cells[0]!);
    });
  });
});

it('does not scale the panel at a supported size', () => {
  expectForAllSizes(
    SUPPORTED_SIZES,
    (size) => computePanelLayout(size).scale === 1
  );
});

it.each([
  [320, 240, 4],
  [667, 170, 8],
  [390, 600, 8],
  [1024, 335, 8],
  [1366, 900, 8]
])('at %i x %i shows %i knobs at once', (width, height, knobCount) => {
  expect(computePanelLayout({ width, height }).knobLayout.cells).toHaveLength(
    knobCount
  );
});

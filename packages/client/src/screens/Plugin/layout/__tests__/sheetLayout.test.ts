import type { Size } from '../frame';
import { computePanelLayout } from '../panelLayout';
import { computeSheetLayout, type SheetName } from '../sheetLayout';
import {
  expectForAllSizes,
  isInside,
  isOverlapping,
  SUPPORTED_SIZES
} from './layoutChecks';

function computeFrames(size: Size, sheetName: SheetName) {
  const panel = computePanelLayout(size);
  const { frame, fieldScale } = computeSheetLayout(size, panel, sheetName);
  return {
    sheet: frame,
    field: { ...panel.field, height: panel.field.height * fieldScale }
  };
}

describe.each(['presets', 'orbits', 'midi', 'tone'] as const)(
  'the %s sheet',
  (sheetName) => {
    it('stays inside the view', () => {
      expectForAllSizes(SUPPORTED_SIZES, (size) =>
        isInside(computeFrames(size, sheetName).sheet, size)
      );
    });

    it('is at least 320 x 170 pt', () => {
      expectForAllSizes(SUPPORTED_SIZES, (size) =>
        isInside(
          { x: 0, y: 0, width: 320, height: 170 },
          computeFrames(size, sheetName).sheet
        )
      );
    });

    it('fills a view of 320 x 240', () => {
      const { sheet } = computeFrames({ width: 320, height: 240 }, sheetName);

      expect(sheet).toEqual({ x: 0, y: 0, width: 320, height: 240 });
    });
  }
);

describe.each(['orbits', 'tone'] as const)(
  'the %s sheet and the field',
  (sheetName) => {
    it.each([
      [667, 170],
      [390, 600],
      [1024, 335],
      [1366, 900]
    ])('do not overlap at %i x %i', (width, height) => {
      const { sheet, field } = computeFrames({ width, height }, sheetName);

      expect(isOverlapping(sheet, field)).toBe(false);
    });

    it('overlap only if the sheet fills the view', () => {
      expectForAllSizes(SUPPORTED_SIZES, (size) => {
        const { sheet, field } = computeFrames(size, sheetName);
        return !isOverlapping(sheet, field) || (sheet.x === 0 && sheet.y === 0);
      });
    });
  }
);

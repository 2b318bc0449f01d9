import {
  areFramesOverlapping,
  createFrameFromEdges,
  getBottomEdge,
  getRightEdge,
  type Frame,
  type Size
} from './frame';
import type { PanelLayout } from './panelLayout';

export type SheetName = 'presets' | 'orbits' | 'midi' | 'tone';

/** The height at which each sheet shows all of its rows, or a useful part of its list. */
const SHEET_HEIGHTS: Record<SheetName, number> = {
  presets: 720,
  midi: 720,
  orbits: 338,
  tone: 300
};
/** Sheets are designed for the narrowest view. */
const MIN_SHEET_WIDTH = 320;
/** If the field would shrink below this, the sheet fills the view instead. */
const MIN_FIELD_SIDE_LENGTH = 120;

export interface SheetLayout {
  frame: Frame;
  /** Below 1 if the field shrinks, toward the middle of its top edge, to stay above the sheet. */
  fieldScale: number;
}

function computeBottomSheetLayout(
  { size, field, margin }: PanelLayout,
  sheetName: SheetName
): SheetLayout | null {
  const { width, height } = size;
  const top = Math.min(
    height - SHEET_HEIGHTS[sheetName],
    getBottomEdge(field) + margin
  );
  if (sheetName === 'presets' || sheetName === 'midi') {
    return {
      frame: createFrameFromEdges(0, Math.max(top, field.y), width, height),
      fieldScale: 1
    };
  }
  const sideLength = top - margin - field.y;
  return sideLength < MIN_FIELD_SIDE_LENGTH
    ? null
    : {
        frame: createFrameFromEdges(0, top, width, height),
        fieldScale: sideLength / field.height
      };
}

function computeSideSheetLayout(
  { size, field, knobs, knobLayout, margin }: PanelLayout,
  sheetName: SheetName
): SheetLayout | null {
  const { width, height } = size;
  // A sheet starts at a row of knobs, so that it cuts no knob, or else at the top of the view.
  const rowTops = knobLayout.cells
    .map(({ y }) => knobs.y + y)
    .filter((rowTop) => height - rowTop >= SHEET_HEIGHTS[sheetName]);
  // Only the Tone sheet has no content for additional height.
  const top = rowTops.at(sheetName === 'tone' ? -1 : 0) ?? 0;
  const frame = createFrameFromEdges(
    getRightEdge(field) + margin,
    top,
    width,
    height
  );
  return frame.width < MIN_SHEET_WIDTH ? null : { frame, fieldScale: 1 };
}

/** A sheet fills the view unless there is room for it below the header or beside the field. */
export function computeSheetLayout(
  viewSize: Size,
  panel: PanelLayout,
  sheetName: SheetName
): SheetLayout {
  const fullViewLayout = {
    frame: createFrameFromEdges(0, 0, viewSize.width, viewSize.height),
    fieldScale: 1
  };
  if (panel.scale < 1) {
    return fullViewLayout;
  }
  const partialLayout = panel.isTall
    ? computeBottomSheetLayout(panel, sheetName)
    : computeSideSheetLayout(panel, sheetName);
  return partialLayout ?? fullViewLayout;
}

/** A scaled panel has its own coordinates, but its sheets always fill the view. */
export function isBehindSheet(
  panelFrame: Frame,
  { scale }: PanelLayout,
  sheetFrame: Frame
): boolean {
  return scale < 1 || areFramesOverlapping(panelFrame, sheetFrame);
}

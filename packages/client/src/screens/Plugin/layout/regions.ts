import { clamp } from '@braidlight/logic';

import { MIN_TOUCH_TARGET, SPACING } from '../../../configs/theme';
import {
  createFrameFromEdges,
  createSquare,
  getBottomEdge,
  getRightEdge,
  type Frame,
  type Size
} from './frame';

const MIN_MARGIN = 6;
const MARGIN_RATIO = 0.027;
/** A header of this width holds both the preset bar and the toolbar. */
const MIN_COMBINED_HEADER_WIDTH = 484;
/** The same with Undo and Redo. */
const FULL_HEADER_WIDTH = 620;
/** Below this height, a full-height field has priority over Undo and Redo in the header. */
const SHORT_VIEW_HEIGHT = 260;
/** Below this height, a field above the knobs would be smaller than one beside them. */
const MIN_TALL_VIEW_HEIGHT = 400;
const MAX_TALL_ASPECT_RATIO = 1.1;
/** From this width, a tall view has room for all knobs in one row. */
const SINGLE_KNOB_ROW_WIDTH = 700;
/** Two rows of the smallest knobs. */
const MIN_KNOBS_HEIGHT = 128;
/** Two columns of the smallest knobs, and the page button. */
const MIN_KNOBS_WIDTH = 168;
const MAX_FIELD_WIDTH_RATIO = 0.58;

export interface Regions {
  /** True if the knobs are below the field, and false if they are beside it. */
  isTall: boolean;
  margin: number;
  header: Frame;
  field: Frame;
  knobs: Frame;
  /** Null if the toolbar is in the header. */
  footer: Frame | null;
}

function createHeader({ width }: Size, margin: number, left: number): Frame {
  return createFrameFromEdges(
    left,
    margin,
    width - margin,
    margin + MIN_TOUCH_TARGET
  );
}

function createFooter({ width, height }: Size, margin: number): Frame {
  const footerHeight = MIN_TOUCH_TARGET + Math.min(margin, SPACING.md);
  return createFrameFromEdges(0, height - footerHeight, width, height);
}

/** From the top: header, field, knobs, toolbar. */
function computeTallRegions(size: Size, margin: number): Regions {
  const header = createHeader(size, margin, margin);
  const footer = createFooter(size, margin);
  const top = getBottomEdge(header) + margin;
  const bodyHeight = footer.y - top - margin;
  const knobsRatio = size.width < SINGLE_KNOB_ROW_WIDTH ? 0.37 : 0.15;
  const knobsHeight = Math.max(
    Math.round(bodyHeight * knobsRatio),
    MIN_KNOBS_HEIGHT
  );
  const sideLength = Math.min(header.width, bodyHeight - knobsHeight);
  const field = createSquare((size.width - sideLength) / 2, top, sideLength);
  const knobs = createFrameFromEdges(
    margin,
    getBottomEdge(field) + margin / 2,
    size.width - margin,
    footer.y - margin / 2
  );
  return { isTall: true, margin, header, field, knobs, footer };
}

/** The header spans the top, with the field and the knobs side by side below it. */
function computeWideRegions(size: Size, margin: number): Regions {
  const header = createHeader(size, margin, margin);
  const footer =
    header.width < MIN_COMBINED_HEADER_WIDTH
      ? createFooter(size, margin)
      : null;
  const top = getBottomEdge(header);
  const bottom = footer?.y ?? size.height;
  const sideLength = Math.min(
    bottom - top - 2 * margin,
    Math.round(size.width * MAX_FIELD_WIDTH_RATIO),
    header.width - MIN_KNOBS_WIDTH
  );
  const field = createSquare(
    margin,
    (top + bottom - sideLength) / 2,
    sideLength
  );
  // A knob has padding of its own, so the smallest views give the knobs no margin.
  const inset = margin - MIN_MARGIN;
  const knobs = createFrameFromEdges(
    getRightEdge(field) + margin,
    top + inset,
    size.width - inset,
    bottom - inset
  );
  return { isTall: false, margin, header, field, knobs, footer };
}

/** The field takes the full height, with the header above the knobs beside it. */
function computeStripRegions(size: Size, margin: number): Regions {
  const field = createSquare(margin, margin, size.height - 2 * margin);
  const header = createHeader(size, margin, getRightEdge(field) + margin);
  const knobs = createFrameFromEdges(
    header.x,
    getBottomEdge(header) + margin,
    getRightEdge(header),
    getBottomEdge(field)
  );
  return { isTall: false, margin, header, field, knobs, footer: null };
}

export function computeRegions(size: Size): Regions {
  const { width, height } = size;
  const margin = clamp(
    Math.round(Math.min(width, height) * MARGIN_RATIO),
    MIN_MARGIN,
    SPACING.xl
  );
  if (
    height >= MIN_TALL_VIEW_HEIGHT &&
    width / height <= MAX_TALL_ASPECT_RATIO
  ) {
    return computeTallRegions(size, margin);
  }
  const stripRegions = computeStripRegions(size, margin);
  const minHeaderWidth =
    height < SHORT_VIEW_HEIGHT ? MIN_COMBINED_HEADER_WIDTH : FULL_HEADER_WIDTH;
  return stripRegions.header.width >= minHeaderWidth
    ? stripRegions
    : computeWideRegions(size, margin);
}

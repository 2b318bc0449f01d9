import { clamp, type ParamKey } from '@braidlight/logic';

import { MIN_TOUCH_TARGET } from '../../../configs/theme';
import { createFrameFromEdges, type Frame, type Size } from './frame';

export const KNOB_KEYS = [
  'mix',
  'size',
  'decaySec',
  'damping',
  'predelayMs',
  'grainAmount',
  'ghostAmount',
  'ghostSemitones'
] as const satisfies ParamKey[];
export type KnobKey = (typeof KNOB_KEYS)[number];

/** The smallest dial whose face holds "250 ms" at 11 pt. */
const MIN_DIAL_RADIUS = 22;
const MAX_DIAL_RADIUS = 60;
/** Each point of radius above the minimum needs this much more room, for the label and the spacing. */
const CELL_WIDTH_PER_RADIUS = 2.8;
const CELL_HEIGHT_PER_RADIUS = 3.15;
const MIN_CELL_SIZE: Size = { width: 56, height: 62 };
/** Limits the spacing, so that the knobs read as one group in a large area. */
const MAX_CELL_WIDTH_IN_RADII = 5;
const MAX_CELL_HEIGHT_IN_RADII = 3.8;

interface Grid {
  columnCount: number;
  rowCount: number;
}

const SINGLE_PAGE_GRIDS: Grid[] = [
  { columnCount: 4, rowCount: 2 },
  { columnCount: 8, rowCount: 1 },
  { columnCount: 2, rowCount: 4 }
];
const TWO_PAGE_GRIDS: Grid[] = [
  { columnCount: 2, rowCount: 2 },
  { columnCount: 4, rowCount: 1 }
];

/** The geometry that all knobs share. Positions are relative to a knob's cell. */
export interface DialLayout {
  centerX: number;
  centerY: number;
  /** Of the value arc. */
  radius: number;
  modulationRadius: number;
  readoutFontSize: number;
  labelTop: number;
  labelHeight: number;
  labelFontSize: number;
}

/** Frames are relative to the knobs' area. */
export interface KnobLayout {
  /** One for each knob of a page. */
  cells: Frame[];
  dial: DialLayout;
  /** Null if one page holds every knob. */
  pageButton: Frame | null;
}

function computeDialRadius(
  { width, height }: Size,
  { columnCount, rowCount }: Grid
): number {
  const extraRadius = Math.min(
    (width / columnCount - MIN_CELL_SIZE.width) / CELL_WIDTH_PER_RADIUS,
    (height / rowCount - MIN_CELL_SIZE.height) / CELL_HEIGHT_PER_RADIUS
  );
  return Math.min(MIN_DIAL_RADIUS + extraRadius, MAX_DIAL_RADIUS);
}

/** From the smallest dial to the largest, the readout grows from 11 to 22 pt and the label from 11 to 15 pt. */
function computeDialLayout(cell: Size, radius: number): DialLayout {
  const modulationRadius = radius + clamp(radius * 0.19, 4, 10);
  const labelHeight = clamp(10 + radius * 0.2, 15, 20);
  // The label of a small dial moves up into the opening of the arc.
  const labelOffset = 1.12 * radius - 5;
  const centerY =
    (cell.height + modulationRadius - labelOffset - labelHeight) / 2;
  return {
    centerX: cell.width / 2,
    centerY,
    radius,
    modulationRadius,
    readoutFontSize: Math.round(4.5 + 0.29 * radius),
    labelTop: centerY + labelOffset,
    labelHeight,
    labelFontSize: Math.round(0.75 * labelHeight)
  };
}

/** Centers in `area` whichever of `grids` has the largest dials. */
function computeGridLayout(
  area: Size,
  grids: Grid[]
): Omit<KnobLayout, 'pageButton'> {
  const grid = grids.reduce((bestGrid, candidate) =>
    computeDialRadius(area, candidate) > computeDialRadius(area, bestGrid)
      ? candidate
      : bestGrid
  );
  const { columnCount, rowCount } = grid;
  const radius = computeDialRadius(area, grid);
  const width = Math.floor(
    Math.min(area.width / columnCount, radius * MAX_CELL_WIDTH_IN_RADII)
  );
  const height = Math.floor(
    Math.min(area.height / rowCount, radius * MAX_CELL_HEIGHT_IN_RADII)
  );
  const left = Math.floor((area.width - width * columnCount) / 2);
  const top = Math.floor((area.height - height * rowCount) / 2);
  const cells = Array.from({ length: columnCount * rowCount }, (_, index) => ({
    x: left + width * (index % columnCount),
    y: top + height * Math.floor(index / columnCount),
    width,
    height
  }));
  return { cells, dial: computeDialLayout({ width, height }, radius) };
}

export function computeKnobLayout(area: Size): KnobLayout {
  const singlePage = computeGridLayout(area, SINGLE_PAGE_GRIDS);
  if (singlePage.dial.radius >= MIN_DIAL_RADIUS) {
    return { ...singlePage, pageButton: null };
  }
  const gridWidth = area.width - MIN_TOUCH_TARGET;
  return {
    ...computeGridLayout(
      { width: gridWidth, height: area.height },
      TWO_PAGE_GRIDS
    ),
    pageButton: createFrameFromEdges(gridWidth, 0, area.width, area.height)
  };
}

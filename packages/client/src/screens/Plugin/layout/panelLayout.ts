import type { Size } from './frame';
import { computeHeaderLayout, type HeaderLayout } from './headerLayout';
import { computeKnobLayout, type KnobLayout } from './knobLayout';
import { computeRegions, type Regions } from './regions';

/** Every control has its full touch target in a view that contains one of these sizes. */
const MIN_PANEL_SIZES: Size[] = [
  { width: 320, height: 224 },
  { width: 400, height: 200 },
  { width: 500, height: 160 }
];

export interface PanelLayout extends Regions, HeaderLayout {
  /** Below 1 only in a view that is too small for the panel, which is then drawn scaled down. */
  scale: number;
  /** The panel's size before scaling. Every frame is in these coordinates. */
  size: Size;
  knobLayout: KnobLayout;
}

/** Both dimensions of `viewSize` must be positive. */
export function computePanelLayout(viewSize: Size): PanelLayout {
  const fittingScales = MIN_PANEL_SIZES.map(({ width, height }) =>
    Math.min(viewSize.width / width, viewSize.height / height, 1)
  );
  const scale = Math.max(...fittingScales);
  const size = {
    width: viewSize.width / scale,
    height: viewSize.height / scale
  };
  const regions = computeRegions(size);
  return {
    scale,
    size,
    ...regions,
    ...computeHeaderLayout(regions.header, regions.footer),
    knobLayout: computeKnobLayout(regions.knobs)
  };
}

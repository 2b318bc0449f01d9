import { clamp } from '@braidlight/logic';

import type { PresetListItem } from './presetListItems';

/** In points, with unscaled text. */
export const ITEM_HEIGHTS = {
  header: 48,
  preset: 56,
  placeholder: 76
} as const satisfies Record<PresetListItem['kind'], number>;

interface ItemLayout {
  index: number;
  offset: number;
  length: number;
}

/** `startOffset` is the height of everything above the first item. */
export function computeItemLayouts(
  items: readonly PresetListItem[],
  startOffset: number
): ItemLayout[] {
  let nextOffset = startOffset;
  return items.map(({ kind }, index) => {
    const layout = { index, offset: nextOffset, length: ITEM_HEIGHTS[kind] };
    nextOffset += layout.length;
    return layout;
  });
}

/**
 * Returns the scroll offset that shows all of `item`. A hidden item is centered. A partly visible
 * one may have been tapped, so it moves as little as possible.
 */
export function computeRevealOffset(
  item: ItemLayout,
  scrollOffset: number,
  viewportHeight: number
): number {
  const minOffset = item.offset + item.length - viewportHeight;
  const nearestOffset = clamp(scrollOffset, minOffset, item.offset);
  return Math.abs(nearestOffset - scrollOffset) < item.length
    ? nearestOffset
    : Math.max(0, (minOffset + item.offset) / 2);
}

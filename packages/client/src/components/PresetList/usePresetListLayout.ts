import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps, LayoutChangeEvent } from 'react-native';

import { usePresetLibrary } from '../../data/PresetLibraryProvider';
import { useTheme } from '../../theme/ThemeProvider';
import {
  computeItemLayouts,
  ITEM_HEIGHTS,
  type PresetListItem
} from './presetListItems';

/** The search field and the gap beneath it, with unscaled text. */
export const SEARCH_BAR_HEIGHT = 50;
/** A pinned search bar leaves room for at least three rows. */
const MIN_HEIGHT_FOR_PINNED_SEARCH =
  SEARCH_BAR_HEIGHT + 3 * ITEM_HEIGHTS.preset;

interface PresetListLayout {
  listRef: RefObject<FlatList<PresetListItem> | null>;
  isSearchPinned: boolean;
  /** Undefined where text scales, because the list then has to measure its rows. */
  getItemLayout: FlatListProps<PresetListItem>['getItemLayout'];
  measureViewport: (event: LayoutChangeEvent) => void;
  measureHeader: (event: LayoutChangeEvent) => void;
}

/** Positions the search bar and the rows, and scrolls to `loadedPresetId` once, when the list opens. */
export function usePresetListLayout(
  items: readonly PresetListItem[],
  loadedPresetId: string | null
): PresetListLayout {
  const { allowFontScaling } = useTheme();
  const { status } = usePresetLibrary();
  const listRef = useRef<FlatList<PresetListItem>>(null);
  const hasOpened = useRef(false);
  const [initialViewportHeight, setInitialViewportHeight] = useState<
    number | null
  >(null);
  const [headerHeight, setHeaderHeight] = useState<number | null>(null);

  // A later resize must not move the search field, which would lose its focus.
  const isSearchPinned =
    (initialViewportHeight ?? Infinity) >= MIN_HEIGHT_FOR_PINNED_SEARCH;
  const startOffset =
    (headerHeight ?? 0) + (isSearchPinned ? 0 : SEARCH_BAR_HEIGHT);

  const getItemLayout = useMemo((): PresetListLayout['getItemLayout'] => {
    if (allowFontScaling) {
      return undefined;
    }
    const layouts = computeItemLayouts(items, startOffset);
    return (_items, index) => layouts[index] ?? { index, offset: 0, length: 0 };
  }, [allowFontScaling, items, startOffset]);

  const canScroll =
    getItemLayout !== undefined &&
    status !== 'loading' &&
    initialViewportHeight !== null &&
    headerHeight !== null;
  useEffect(() => {
    if (!canScroll || hasOpened.current) {
      return;
    }
    hasOpened.current = true;
    const index = items.findIndex(({ key }) => key === loadedPresetId);
    if (index >= 0) {
      listRef.current?.scrollToIndex({
        index,
        viewPosition: 0.5,
        animated: false
      });
    }
  }, [canScroll, items, loadedPresetId]);

  return {
    listRef,
    isSearchPinned,
    getItemLayout,
    measureViewport: ({ nativeEvent: { layout } }) => {
      if (layout.height > 0) {
        setInitialViewportHeight((height) => height ?? layout.height);
      }
    },
    measureHeader: ({ nativeEvent: { layout } }) =>
      setHeaderHeight(layout.height)
  };
}

import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type {
  FlatList,
  FlatListProps,
  LayoutChangeEvent,
  TextInput
} from 'react-native';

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
  searchRef: RefObject<TextInput | null>;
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
  const searchRef = useRef<TextInput>(null);
  const hasOpened = useRef(false);
  const [viewportHeight, setViewportHeight] = useState<number | null>(null);
  const [headerHeight, setHeaderHeight] = useState<number | null>(null);

  const isSearchPinned =
    (viewportHeight ?? Infinity) >= MIN_HEIGHT_FOR_PINNED_SEARCH;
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
    viewportHeight !== null &&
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
    searchRef,
    isSearchPinned,
    getItemLayout,
    measureViewport: ({ nativeEvent: { layout } }) => {
      // A host may resize the view for the keyboard, and moving the search field would drop its focus.
      if (layout.height > 0 && !searchRef.current?.isFocused()) {
        setViewportHeight(layout.height);
      }
    },
    measureHeader: ({ nativeEvent: { layout } }) =>
      setHeaderHeight(layout.height)
  };
}

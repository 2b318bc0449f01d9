import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type Ref
} from 'react';
import type { FlatList, FlatListProps, LayoutChangeEvent } from 'react-native';

import { usePresetLibrary } from '../../data/PresetLibraryProvider';
import { useTheme } from '../../theme/ThemeProvider';
import {
  computeItemLayouts,
  computeRevealOffset,
  ITEM_HEIGHTS
} from './itemLayouts';
import type { PresetListItem } from './presetListItems';

/** The search field and the gap beneath it, with unscaled text. */
export const SEARCH_BAR_HEIGHT = 50;
/** A pinned search bar leaves room for at least three rows. */
const MIN_HEIGHT_FOR_PINNED_SEARCH =
  SEARCH_BAR_HEIGHT + 3 * ITEM_HEIGHTS.preset;

interface PresetListLayout {
  listProps: Pick<
    FlatListProps<PresetListItem>,
    'getItemLayout' | 'onScroll'
  > & {
    ref: Ref<FlatList<PresetListItem>>;
  };
  isSearchPinned: boolean;
  scrollToOffset: (offset: number) => void;
  measureViewport: (event: LayoutChangeEvent) => void;
  measureHeader: (event: LayoutChangeEvent) => void;
}

/** Positions the search bar and the rows, and scrolls each new `loadedPresetId` into view. */
export function usePresetListLayout(
  items: readonly PresetListItem[],
  loadedPresetId: string | null,
  isTyping: boolean
): PresetListLayout {
  const { allowFontScaling } = useTheme();
  const isLoading = usePresetLibrary().status === 'loading';
  const listRef = useRef<FlatList<PresetListItem>>(null);
  const scrollOffset = useRef(0);
  /** Undefined until the list has its opening position. */
  const revealedPresetId = useRef<string | null>(undefined);
  const [viewportHeight, setViewportHeight] = useState<number | null>(null);
  const [headerHeight, setHeaderHeight] = useState<number | null>(null);

  const isSearchPinned =
    (viewportHeight ?? Infinity) >= MIN_HEIGHT_FOR_PINNED_SEARCH;
  const searchOffset = isSearchPinned ? 0 : SEARCH_BAR_HEIGHT;
  // Where text scales, the list has to measure its rows.
  const layouts = useMemo(
    () =>
      allowFontScaling
        ? undefined
        : computeItemLayouts(items, searchOffset + (headerHeight ?? 0)),
    [allowFontScaling, headerHeight, items, searchOffset]
  );

  const scrollToOffset = useCallback((offset: number): void => {
    scrollOffset.current = offset;
    listRef.current?.scrollToOffset({ offset, animated: false });
  }, []);

  useEffect(() => {
    if (
      isLoading ||
      viewportHeight === null ||
      headerHeight === null ||
      revealedPresetId.current === loadedPresetId
    ) {
      return;
    }
    if (revealedPresetId.current === undefined) {
      revealedPresetId.current = null;
      // A short viewport has no room for a row beneath the search bar.
      scrollToOffset(searchOffset);
    }
    // A preset that was just saved is loaded before it is listed.
    const row =
      layouts?.[
        items.findIndex(
          (item) => item.kind === 'preset' && item.preset.id === loadedPresetId
        )
      ];
    if (row) {
      revealedPresetId.current = loadedPresetId;
      scrollToOffset(
        computeRevealOffset(row, scrollOffset.current, viewportHeight)
      );
    }
  }, [
    headerHeight,
    isLoading,
    items,
    layouts,
    loadedPresetId,
    scrollToOffset,
    searchOffset,
    viewportHeight
  ]);

  return {
    listProps: {
      ref: listRef,
      getItemLayout:
        layouts &&
        ((_items, index) => layouts[index] ?? { index, offset: 0, length: 0 }),
      onScroll: ({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }
    },
    isSearchPinned,
    scrollToOffset,
    measureViewport: ({ nativeEvent: { layout } }) => {
      // A host may resize the view for the keyboard, and moving the search field would drop its focus.
      if (layout.height > 0 && !isTyping) {
        setViewportHeight(layout.height);
      }
    },
    measureHeader: ({ nativeEvent: { layout } }) =>
      setHeaderHeight(layout.height)
  };
}

import type { Preset } from '@braidlight/logic';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode
} from 'react';
import { FlatList, StyleSheet, View, type TextInput } from 'react-native';

import { SPACING } from '../../configs/theme';
import { usePresetLibrary } from '../../data/PresetLibraryProvider';
import { layoutStyles } from '../../theme/layoutStyles';
import { SearchField } from '../SearchField';
import {
  ListingErrorNotice,
  NoMatchMessage,
  UnreadableFilesMessage
} from './ListMessages';
import type { PresetListItem } from './presetListItems';
import type { PresetActionOptions } from './usePresetActions';
import { usePresetItemRenderer } from './usePresetItemRenderer';
import { usePresetListItems } from './usePresetListItems';
import { SEARCH_BAR_HEIGHT, usePresetListLayout } from './usePresetListLayout';
import { usePresetMenu } from './usePresetMenu';

/** The initial rows fill the tallest iPad screen. `windowSize` is in viewport heights. */
const BROWSING_WINDOW = { initialNumToRender: 22, windowSize: 7 };
/** A keystroke updates every mounted row, so only the visible ones are mounted. */
const TYPING_WINDOW = { initialNumToRender: 8, windowSize: 1 };

/** Rows have no state, so keys by index let a search update the mounted views instead of replacing them. */
function getItemKey(_item: PresetListItem, index: number): string {
  return String(index);
}

interface PresetListProps extends PresetActionOptions {
  /** The row that is marked, and scrolled into view. */
  loadedPresetId?: string | null;
  /** The presets are listed again whenever this turns true. */
  isVisible?: boolean;
  footer?: ReactNode;
  onSelectPreset: (preset: Preset) => void;
}

/** The searchable, virtualized preset list of both surfaces. It fills its parent. */
export function PresetList({
  loadedPresetId = null,
  isVisible = true,
  footer,
  onSelectPreset,
  onOverwritePreset
}: PresetListProps): ReactElement {
  const { reloadPresets } = usePresetLibrary();
  const searchRef = useRef<TextInput>(null);
  const [isTyping, setIsTyping] = useState(false);
  const { items, query, changeQuery, toggleGroup } = usePresetListItems();
  const layout = usePresetListLayout(items, loadedPresetId, isTyping);
  const showPresetMenu = usePresetMenu({ onOverwritePreset });

  useEffect(() => {
    if (isVisible) {
      void reloadPresets();
    }
  }, [isVisible, reloadPresets]);

  const openMenu = useCallback(
    (preset: Preset): void => {
      // The keyboard would cover the menu.
      searchRef.current?.blur();
      showPresetMenu(preset);
    },
    [showPresetMenu]
  );
  const renderItem = usePresetItemRenderer({
    items,
    loadedPresetId,
    toggleGroup,
    selectPreset: onSelectPreset,
    openMenu
  });

  const searchBar = (
    <View style={styles.searchBar}>
      <SearchField
        ref={searchRef}
        value={query}
        onChangeText={(text) => {
          changeQuery(text);
          layout.scrollToOffset(0);
        }}
        onFocusChange={setIsTyping}
      />
    </View>
  );

  return (
    <View
      testID='preset-list-viewport'
      onLayout={layout.measureViewport}
      style={layoutStyles.fill}>
      {layout.isSearchPinned && (
        <View style={layoutStyles.readableColumn}>{searchBar}</View>
      )}
      <FlatList
        {...layout.listProps}
        {...(isTyping ? TYPING_WINDOW : BROWSING_WINDOW)}
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        keyboardShouldPersistTaps='handled'
        onScrollBeginDrag={() => searchRef.current?.blur()}
        contentContainerStyle={[layoutStyles.readableColumn, styles.content]}
        ListHeaderComponent={
          <>
            {!layout.isSearchPinned && searchBar}
            <View
              testID='preset-list-header'
              onLayout={layout.measureHeader}
              style={styles.header}>
              <ListingErrorNotice />
            </View>
          </>
        }
        ListEmptyComponent={<NoMatchMessage query={query} />}
        ListFooterComponent={
          <>
            <UnreadableFilesMessage />
            {footer}
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  searchBar: { minHeight: SEARCH_BAR_HEIGHT },
  // An empty header still has to report its layout.
  header: { minHeight: 1 },
  content: { paddingBottom: SPACING.xl }
});

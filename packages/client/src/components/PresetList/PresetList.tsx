import type { Preset } from '@braidlight/logic';
import {
  useCallback,
  useEffect,
  type ReactElement,
  type ReactNode
} from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type ListRenderItemInfo
} from 'react-native';

import { SPACING } from '../../configs/theme';
import { usePresetLibrary } from '../../data/PresetLibraryProvider';
import { useSettings } from '../../data/SettingsProvider';
import { layoutStyles } from '../../theme/layoutStyles';
import { SearchField } from '../SearchField';
import { GroupHeader } from './GroupHeader';
import {
  ListingErrorNotice,
  NoMatchMessage,
  UnreadableFilesMessage
} from './ListMessages';
import type { PresetListItem } from './presetListItems';
import { PresetRow } from './PresetRow';
import type { PresetActionOptions } from './usePresetActions';
import { usePresetListItems } from './usePresetListItems';
import { SEARCH_BAR_HEIGHT, usePresetListLayout } from './usePresetListLayout';
import { usePresetMenu } from './usePresetMenu';
import { UserGroupPlaceholder } from './UserGroupPlaceholder';

/** Fills the tallest iPad screen. */
const INITIAL_ITEM_COUNT = 22;
/** In viewport heights. A search keystroke replaces every mounted row, so the default of 21 is too many. */
const WINDOW_SIZE = 5;

interface PresetListProps extends PresetActionOptions {
  /** The row that is marked, and at which the list opens. */
  loadedPresetId?: string | null;
  /** The presets are listed again whenever this turns true. */
  isVisible?: boolean;
  /** Scrolls with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  onSelectPreset: (preset: Preset) => void;
}

/** The searchable, virtualized preset list of both surfaces. It fills its parent. */
export function PresetList({
  loadedPresetId = null,
  isVisible = true,
  header,
  footer,
  onSelectPreset,
  onOverwritePreset
}: PresetListProps): ReactElement {
  const { reloadPresets } = usePresetLibrary();
  const { lastPresetId } = useSettings().settings;
  const { items, query, appliedQuery, changeQuery, toggleGroup } =
    usePresetListItems();
  const {
    listRef,
    searchRef,
    isSearchPinned,
    getItemLayout,
    measureViewport,
    measureHeader
  } = usePresetListLayout(items, loadedPresetId);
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
    [searchRef, showPresetMenu]
  );

  function renderItem({
    item
  }: ListRenderItemInfo<PresetListItem>): ReactElement {
    switch (item.kind) {
      case 'header':
        return (
          <GroupHeader
            groupName={item.groupName}
            presetCount={item.presetCount}
            isExpanded={item.isExpanded}
            onToggle={toggleGroup}
          />
        );
      case 'preset':
        return (
          <PresetRow
            preset={item.preset}
            isFirst={item.isFirst}
            isLast={item.isLast}
            isLoaded={item.preset.id === loadedPresetId}
            isLastUsed={item.preset.id === lastPresetId}
            onSelect={onSelectPreset}
            onOpenMenu={openMenu}
          />
        );
      case 'placeholder':
        return <UserGroupPlaceholder />;
    }
  }

  const searchBar = (
    <View style={styles.searchBar}>
      <SearchField
        ref={searchRef}
        value={query}
        onChangeText={(text) => {
          changeQuery(text);
          listRef.current?.scrollToOffset({ offset: 0, animated: false });
        }}
      />
    </View>
  );

  return (
    <View
      testID='preset-list-viewport'
      onLayout={measureViewport}
      style={layoutStyles.fill}>
      {isSearchPinned && (
        <View style={layoutStyles.readableColumn}>{searchBar}</View>
      )}
      <FlatList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        getItemLayout={getItemLayout}
        initialNumToRender={INITIAL_ITEM_COUNT}
        windowSize={WINDOW_SIZE}
        keyboardShouldPersistTaps='handled'
        onScrollBeginDrag={() => searchRef.current?.blur()}
        contentContainerStyle={[layoutStyles.readableColumn, styles.content]}
        ListHeaderComponent={
          <>
            {!isSearchPinned && searchBar}
            <View
              testID='preset-list-header'
              onLayout={measureHeader}
              style={styles.header}>
              {header}
              <ListingErrorNotice />
            </View>
          </>
        }
        ListEmptyComponent={<NoMatchMessage query={appliedQuery} />}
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

import type { Preset } from '@braidlight/logic';
import type { ListRenderItem } from 'react-native';

import { useSettings } from '../../data/SettingsProvider';
import { GroupHeader } from './GroupHeader';
import type { GroupName, PresetListItem } from './presetListItems';
import { PresetRow } from './PresetRow';
import { UserGroupPlaceholder } from './UserGroupPlaceholder';

interface ItemRendererOptions {
  items: readonly PresetListItem[];
  loadedPresetId: string | null;
  toggleGroup: (groupName: GroupName) => void;
  selectPreset: (preset: Preset) => void;
  openMenu: (preset: Preset) => void;
}

export function usePresetItemRenderer({
  items,
  loadedPresetId,
  toggleGroup,
  selectPreset,
  openMenu
}: ItemRendererOptions): ListRenderItem<PresetListItem> {
  const { lastPresetId } = useSettings().settings;
  return ({ item, index }) => {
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
            isFirst={items[index - 1]?.kind !== 'preset'}
            isLast={items[index + 1]?.kind !== 'preset'}
            isLoaded={item.preset.id === loadedPresetId}
            isLastUsed={item.preset.id === lastPresetId}
            onSelect={selectPreset}
            onOpenMenu={openMenu}
          />
        );
      case 'placeholder':
        return <UserGroupPlaceholder />;
    }
  };
}

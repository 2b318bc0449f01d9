import { normalizeName, type Preset } from '@braidlight/logic';

import {
  FACTORY_COLLECTIONS,
  type FactoryCollectionName
} from '../../data/factoryPresets';

export type GroupName = 'user' | FactoryCollectionName;

interface PresetItem {
  kind: 'preset';
  preset: Preset;
  searchKey: string;
}

interface PresetGroup {
  name: GroupName;
  items: readonly PresetItem[];
}

export type PresetListItem =
  | PresetItem
  | {
      kind: 'header';
      groupName: GroupName;
      presetCount: number;
      isExpanded: boolean;
    }
  | { kind: 'placeholder' };

const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036f'\u2018\u2019]/g;

/** Drops case, diacritics and apostrophes, which the iOS keyboard types curly: "cafe" matches "Café". */
function createSearchKey(text: string): string {
  return normalizeName(text)
    .normalize('NFD')
    .replace(IGNORED_CHARACTER_PATTERN, '');
}

function createGroup(name: GroupName, presets: readonly Preset[]): PresetGroup {
  return {
    name,
    items: presets.map((preset) => ({
      kind: 'preset',
      preset,
      searchKey: createSearchKey(preset.name)
    }))
  };
}

/** Computes the search keys once per listing, so that a keystroke only compares strings. */
export function createPresetGroups(
  userPresets: readonly Preset[]
): PresetGroup[] {
  return [
    createGroup('user', userPresets),
    createGroup('spaces', FACTORY_COLLECTIONS.spaces),
    createGroup('textures', FACTORY_COLLECTIONS.textures)
  ];
}

/** Keeps the presets whose name contains `query`, and drops the groups without one. A blank `query` keeps everything. */
export function filterPresetGroups(
  groups: readonly PresetGroup[],
  query: string
): readonly PresetGroup[] {
  const queryKey = createSearchKey(query);
  if (queryKey === '') {
    return groups;
  }
  return groups
    .map(({ name, items }) => ({
      name,
      items: items.filter(({ searchKey }) => searchKey.includes(queryKey))
    }))
    .filter(({ items }) => items.length > 0);
}

export function flattenPresetGroups(
  groups: readonly PresetGroup[],
  collapsedGroupNames: readonly GroupName[]
): PresetListItem[] {
  return groups.flatMap(({ name, items }): PresetListItem[] => {
    const isExpanded = !collapsedGroupNames.includes(name);
    const header: PresetListItem = {
      kind: 'header',
      groupName: name,
      presetCount: items.length,
      isExpanded
    };
    if (!isExpanded) {
      return [header];
    }
    return items.length > 0
      ? [header, ...items]
      : [header, { kind: 'placeholder' }];
  });
}

import { normalizeName, type Preset } from '@braidlight/logic';

import {
  FACTORY_COLLECTIONS,
  type FactoryCollectionName
} from '../../data/factoryPresets';

export type GroupName = 'user' | FactoryCollectionName;

export interface PresetGroup {
  name: GroupName;
  entries: readonly { preset: Preset; searchKey: string }[];
}

export type PresetListItem = { key: string } & (
  | {
      kind: 'header';
      groupName: GroupName;
      presetCount: number;
      isExpanded: boolean;
    }
  | { kind: 'preset'; preset: Preset; isFirst: boolean; isLast: boolean }
  | { kind: 'placeholder' }
);

/** In points, with unscaled text. */
export const ITEM_HEIGHTS = {
  header: 48,
  preset: 56,
  placeholder: 76
} as const satisfies Record<PresetListItem['kind'], number>;

const DIACRITIC_PATTERN = /[\u0300-\u036f]/g;

/** Drops case and diacritics, so that "cafe" matches "Café". */
function createSearchKey(text: string): string {
  return normalizeName(text).normalize('NFD').replace(DIACRITIC_PATTERN, '');
}

function createGroup(name: GroupName, presets: readonly Preset[]): PresetGroup {
  return {
    name,
    entries: presets.map((preset) => ({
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
    .map(({ name, entries }) => ({
      name,
      entries: entries.filter(({ searchKey }) => searchKey.includes(queryKey))
    }))
    .filter(({ entries }) => entries.length > 0);
}

function createRowItems({ name, entries }: PresetGroup): PresetListItem[] {
  if (entries.length === 0) {
    return [{ kind: 'placeholder', key: `${name}-placeholder` }];
  }
  return entries.map(({ preset }, index) => ({
    kind: 'preset',
    key: preset.id,
    preset,
    isFirst: index === 0,
    isLast: index === entries.length - 1
  }));
}

export function flattenPresetGroups(
  groups: readonly PresetGroup[],
  collapsedGroupNames: readonly GroupName[]
): PresetListItem[] {
  return groups.flatMap((group) => {
    const isExpanded = !collapsedGroupNames.includes(group.name);
    const header: PresetListItem = {
      kind: 'header',
      key: group.name,
      groupName: group.name,
      presetCount: group.entries.length,
      isExpanded
    };
    return isExpanded ? [header, ...createRowItems(group)] : [header];
  });
}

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

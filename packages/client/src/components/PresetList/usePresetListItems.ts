import { useCallback, useMemo, useState } from 'react';

import { usePresetLibrary } from '../../data/PresetLibraryProvider';
import {
  createPresetGroups,
  filterPresetGroups,
  flattenPresetGroups,
  type GroupName,
  type PresetListItem
} from './presetListItems';

interface PresetListItems {
  items: PresetListItem[];
  query: string;
  /** Also expands every group, so that none hides a match. */
  changeQuery: (query: string) => void;
  toggleGroup: (groupName: GroupName) => void;
}

export function usePresetListItems(): PresetListItems {
  const { userPresets } = usePresetLibrary();
  const [query, setQuery] = useState('');
  const [collapsedGroupNames, setCollapsedGroupNames] = useState<GroupName[]>(
    []
  );

  const groups = useMemo(() => createPresetGroups(userPresets), [userPresets]);
  const items = useMemo(
    () =>
      flattenPresetGroups(
        filterPresetGroups(groups, query),
        collapsedGroupNames
      ),
    [groups, query, collapsedGroupNames]
  );

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    if (collapsedGroupNames.length > 0) {
      setCollapsedGroupNames([]);
    }
  }

  const toggleGroup = useCallback((groupName: GroupName): void => {
    setCollapsedGroupNames((names) =>
      names.includes(groupName)
        ? names.filter((name) => name !== groupName)
        : [...names, groupName]
    );
  }, []);

  return { items, query, changeQuery, toggleGroup };
}

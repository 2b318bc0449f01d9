import type { Preset } from '@braidlight/logic';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../configs/icons';
import { useDialogs } from '../Dialog/DialogProvider';
import { usePresetActions, type PresetActionOptions } from './usePresetActions';

const ACTION_ICONS = {
  rename: 'pencil',
  overwrite: 'save',
  duplicate: 'copy',
  share: 'share',
  delete: 'trash'
} as const satisfies Record<string, IconName>;

type ActionName = keyof typeof ACTION_ICONS;

function listActionNames(
  { source }: Preset,
  canOverwrite: boolean
): ActionName[] {
  if (source === 'factory') {
    return ['duplicate', 'share'];
  }
  return canOverwrite
    ? ['rename', 'overwrite', 'duplicate', 'share', 'delete']
    : ['rename', 'duplicate', 'share', 'delete'];
}

/** Returns the function that opens a preset's menu. */
export function usePresetMenu(
  options: PresetActionOptions = {}
): (preset: Preset) => void {
  const { t } = useTranslation();
  const { showMenu } = useDialogs();
  const actions = usePresetActions(options);
  const canOverwrite = options.onOverwritePreset !== undefined;

  return useCallback(
    (preset) => {
      const handlers: Record<ActionName, () => void> = {
        rename: () => actions.renamePreset(preset),
        overwrite: () => void actions.overwritePreset(preset),
        duplicate: () => void actions.duplicatePreset(preset),
        share: () => void actions.sharePresets([preset]),
        delete: () => void actions.deletePreset(preset)
      };
      showMenu({
        title: preset.name,
        items: listActionNames(preset, canOverwrite).map((actionName) => ({
          label: t(`presetActions.${actionName}.label`),
          icon: ACTION_ICONS[actionName],
          isDestructive: actionName === 'delete',
          onSelect: handlers[actionName]
        }))
      });
    },
    [actions, canOverwrite, showMenu, t]
  );
}

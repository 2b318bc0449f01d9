import type { Preset } from '@braidlight/logic';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCommonServices } from '../../app/ServicesContext';
import { usePresetLibrary } from '../../data/PresetLibraryProvider';
import { useDialogs } from '../Dialog/DialogProvider';

export interface PresetActionOptions {
  /** Stores the current sound in `preset`. Only a surface that has a sound supplies it. */
  onOverwritePreset?: (preset: Preset) => Promise<unknown>;
}

/** Each action asks what it needs to and reports its own failure. None rejects. */
interface PresetActions {
  renamePreset: (preset: Preset) => void;
  overwritePreset: (preset: Preset) => Promise<void>;
  duplicatePreset: (preset: Preset) => Promise<void>;
  deletePreset: (preset: Preset) => Promise<void>;
  sharePresets: (presets: readonly Preset[]) => Promise<void>;
}

export function usePresetActions({
  onOverwritePreset
}: PresetActionOptions = {}): PresetActions {
  const { t } = useTranslation();
  const { shareFiles } = useCommonServices();
  const { store, reloadPresets } = usePresetLibrary();
  const dialogs = useDialogs();

  return useMemo(() => {
    async function runWrite(
      action: 'overwrite' | 'duplicate' | 'delete',
      write: () => Promise<unknown>
    ): Promise<void> {
      try {
        await write();
      } catch {
        dialogs.showMessage({
          title: t(`presetActions.${action}.failed`),
          message: t('common.writeFailedAdvice')
        });
      }
    }

    async function confirmWrite(
      action: 'overwrite' | 'delete',
      { name }: Preset,
      write: () => Promise<unknown>
    ): Promise<void> {
      const isConfirmed = await dialogs.requestConfirmation({
        title: t(`presetActions.${action}.question`, { name }),
        message: t(`presetActions.${action}.consequence`),
        confirmLabel: t(`presetActions.${action}.label`),
        isDestructive: true
      });
      if (isConfirmed) {
        await runWrite(action, write);
      }
    }

    return {
      renamePreset: (preset) =>
        dialogs.showNamePrompt({
          title: t('presetActions.rename.label'),
          initialName: preset.name,
          onSubmit: (name) => store.rename(preset.id, name)
        }),
      overwritePreset: (preset) =>
        confirmWrite('overwrite', preset, async () =>
          onOverwritePreset?.(preset)
        ),
      duplicatePreset: (preset) =>
        runWrite('duplicate', async () => {
          const { name } = await store.duplicate(preset.id);
          dialogs.showToast(t('presetActions.duplicate.succeeded', { name }));
        }),
      deletePreset: (preset) =>
        confirmWrite('delete', preset, () => store.delete(preset.id)),
      sharePresets: async (presets) => {
        try {
          await shareFiles(await store.export(presets.map(({ id }) => id)));
        } catch {
          dialogs.showMessage({
            title: t('presetActions.share.failed', { count: presets.length }),
            message: t('common.writeFailedAdvice')
          });
          // Another surface may have deleted one of `presets`.
          await reloadPresets();
        }
      }
    };
  }, [dialogs, onOverwritePreset, reloadPresets, shareFiles, store, t]);
}

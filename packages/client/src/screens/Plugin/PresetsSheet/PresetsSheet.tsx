import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLoadedPreset } from '../../../audio/useLoadedPreset';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { PresetList } from '../../../components/PresetList/PresetList';
import { usePresetActions } from '../../../components/PresetList/usePresetActions';
import { Sheet, type SheetPlacement } from '../../../components/Sheet';
import { SPACING } from '../../../configs/theme';
import { UndoRedoButtons } from '../UndoRedoButtons';
import { usePresetSaving } from './usePresetSaving';

/** The width of the title, Undo, Redo, Save, Save as and Close together. */
const FULL_HEADER_WIDTH = 380;

interface PresetsSheetProps extends SheetPlacement {
  /** True if the main panel has no Undo and Redo, or if this sheet covers them. */
  hasUndoRedo: boolean;
}

export function PresetsSheet({
  hasUndoRedo,
  ...placement
}: PresetsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { loadedPreset, loadPreset } = useLoadedPreset();
  const { modifiedUserPreset, promptSaveAs, writeSoundToPreset } =
    usePresetSaving();
  const { overwritePreset } = usePresetActions({
    onOverwritePreset: writeSoundToPreset
  });
  const hasAllButtons = hasUndoRedo && modifiedUserPreset !== undefined;

  return (
    <Sheet
      {...placement}
      title={t('presetsSheet.title')}
      isTitleHidden={hasAllButtons && placement.frame.width < FULL_HEADER_WIDTH}
      isScrollable={false}
      headerContent={
        <View style={styles.buttons}>
          {hasUndoRedo && <UndoRedoButtons />}
          {modifiedUserPreset && (
            <Button
              isCompact
              label={t('common.save')}
              onPress={() => void overwritePreset(modifiedUserPreset)}
              style={styles.saveButton}
            />
          )}
          <Button
            isCompact
            variant='primary'
            label={t('presetsSheet.saveAs')}
            onPress={promptSaveAs}
          />
        </View>
      }>
      <PresetList
        loadedPresetId={loadedPreset?.id}
        onSelectPreset={loadPreset}
        onOverwritePreset={writeSoundToPreset}
        footer={
          <AppText variant='detail' color='secondaryText' style={styles.note}>
            {t('presetsSheet.importNote')}
          </AppText>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', justifyContent: 'flex-end' },
  saveButton: { marginRight: SPACING.sm },
  note: { marginTop: SPACING.lg, textAlign: 'center' }
});

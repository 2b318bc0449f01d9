import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLoadedPreset } from '../../../audio/useLoadedPreset';
import { useUndoRedo } from '../../../audio/useUndoRedo';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { PresetList } from '../../../components/PresetList/PresetList';
import { usePresetActions } from '../../../components/PresetList/usePresetActions';
import { Sheet, type SheetPlacement } from '../../../components/Sheet';
import { SPACING } from '../../../configs/theme';
import { usePresetSaving } from './usePresetSaving';

/** The width of the title, Undo, Redo, Save, Save as and Close together. */
const FULL_HEADER_WIDTH = 380;

interface PresetsSheetProps extends SheetPlacement {
  /** For a view whose preset bar has no room for them. */
  showUndoRedo: boolean;
}

export function PresetsSheet({
  showUndoRedo,
  ...placement
}: PresetsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { loadedPreset, loadPreset } = useLoadedPreset();
  const { canUndo, canRedo, undo, redo } = useUndoRedo();
  const { modifiedUserPreset, promptSaveAs, writeSoundToPreset } =
    usePresetSaving();
  const { overwritePreset } = usePresetActions({
    onOverwritePreset: writeSoundToPreset
  });
  const hasAllButtons = showUndoRedo && modifiedUserPreset !== undefined;

  return (
    <Sheet
      {...placement}
      title={t('presetsSheet.title')}
      isTitleHidden={hasAllButtons && placement.frame.width < FULL_HEADER_WIDTH}
      isScrollable={false}
      headerContent={
        <View style={styles.buttons}>
          {showUndoRedo && (
            <>
              <IconButton
                icon='undo'
                label={t('common.undo')}
                disabled={!canUndo}
                onPress={undo}
              />
              <IconButton
                icon='redo'
                label={t('common.redo')}
                disabled={!canRedo}
                onPress={redo}
              />
            </>
          )}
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

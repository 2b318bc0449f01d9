import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUndoRedo } from '../../audio/useUndoRedo';
import { IconButton } from '../../components/IconButton';
import { PANEL_COLORS } from './panelColors';

export function UndoRedoButtons(): ReactElement {
  const { t } = useTranslation();
  const { canUndo, canRedo, undo, redo } = useUndoRedo();
  return (
    <View style={styles.row}>
      <IconButton
        icon='undo'
        label={t('common.undo')}
        color={PANEL_COLORS.label}
        disabled={!canUndo}
        onPress={undo}
      />
      <IconButton
        icon='redo'
        label={t('common.redo')}
        color={PANEL_COLORS.label}
        disabled={!canRedo}
        onPress={redo}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });

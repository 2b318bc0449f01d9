import type { VisualMode } from '@braidlight/logic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useParameterValue } from '../../../audio/useAudioUnitState';
import { useEditParameters } from '../../../audio/useEditParameters';
import { useVisualMode } from '../../../audio/useVisualMode';
import type { IconName } from '../../../configs/icons';
import { ORBIT_COLORS, PALETTES, SPACING } from '../../../configs/theme';
import type { SheetName } from '../layout/sheetLayout';
import { PANEL_COLORS } from '../panelColors';
import { useOrbitTargets } from '../useOrbitTargets';
import { ToolbarButton } from './ToolbarButton';

const VISUAL_MODE_ICONS: Record<VisualMode, IconName> = {
  expressive: 'sparkles',
  calm: 'waves',
  still: 'pause'
};

interface ToolbarProps {
  isFooter: boolean;
  openSheetName: SheetName | null;
  onToggleSheet: (sheetName: SheetName) => void;
}

export function Toolbar({
  isFooter,
  openSheetName,
  onToggleSheet
}: ToolbarProps): ReactElement {
  const { t } = useTranslation();
  const editParameters = useEditParameters();
  const isFrozen = useParameterValue('freezeEnabled') === 1;
  const { visualMode, cycleVisualMode } = useVisualMode();
  const visualModeLabel = t(`visualModes.${visualMode}`);
  const enabledOrbitIndex = useOrbitTargets().findIndex(
    (target) => target !== null
  );

  function renderSheetButton(
    sheetName: Exclude<SheetName, 'presets'>,
    icon: IconName,
    color?: string
  ): ReactElement {
    const isOpen = sheetName === openSheetName;
    return (
      <ToolbarButton
        icon={icon}
        label={t(`toolbar.${sheetName}`)}
        aria-expanded={isOpen}
        color={color}
        backgroundColor={isOpen ? PANEL_COLORS.highlight : undefined}
        onPress={() => onToggleSheet(sheetName)}
      />
    );
  }

  return (
    <View style={[styles.toolbar, isFooter && styles.footer]}>
      <ToolbarButton
        icon='snowflake'
        label={t('parameters.freezeEnabled')}
        role='switch'
        aria-checked={isFrozen}
        color={isFrozen ? PALETTES.dark.onAccent : undefined}
        backgroundColor={isFrozen ? PALETTES.dark.accent : undefined}
        onPress={() => editParameters({ freezeEnabled: isFrozen ? 0 : 1 })}
      />
      {renderSheetButton('tone', 'slidersHorizontal')}
      {renderSheetButton('orbits', 'orbit', ORBIT_COLORS[enabledOrbitIndex])}
      {renderSheetButton('midi', 'piano')}
      <ToolbarButton
        icon={VISUAL_MODE_ICONS[visualMode]}
        label={visualModeLabel}
        aria-label={t('toolbar.visualsLabel', { mode: visualModeLabel })}
        onPress={cycleVisualMode}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly'
  },
  footer: {
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: PANEL_COLORS.outline,
    backgroundColor: PANEL_COLORS.surface
  }
});

import type { VisualMode } from '@braidlight/logic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useVisualMode } from '../../../audio/useVisualMode';
import { Touchable } from '../../../components/Touchable';
import type { IconName } from '../../../configs/icons';
import { ORBIT_COLORS, SPACING } from '../../../configs/theme';
import type { SheetName } from '../layout/sheetLayout';
import { PANEL_COLORS } from '../panelColors';
import { useOrbitTargets } from '../useOrbitTargets';
import { FreezeButton } from './FreezeButton';
import { TOOLBAR_TARGET_STYLE, ToolbarItem } from './ToolbarItem';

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
    const label = t(`toolbar.${sheetName}`);
    return (
      <Touchable
        aria-label={label}
        aria-expanded={isOpen}
        onPress={() => onToggleSheet(sheetName)}
        style={TOOLBAR_TARGET_STYLE}>
        <ToolbarItem
          icon={icon}
          label={label}
          color={color}
          backgroundColor={isOpen ? PANEL_COLORS.highlight : undefined}
        />
      </Touchable>
    );
  }

  return (
    <View style={[styles.toolbar, isFooter && styles.footer]}>
      <FreezeButton />
      {renderSheetButton('tone', 'slidersHorizontal')}
      {renderSheetButton('orbits', 'orbit', ORBIT_COLORS[enabledOrbitIndex])}
      {renderSheetButton('midi', 'piano')}
      <Touchable
        aria-label={t('toolbar.visualsLabel', { mode: visualModeLabel })}
        onPress={cycleVisualMode}
        style={TOOLBAR_TARGET_STYLE}>
        <ToolbarItem
          icon={VISUAL_MODE_ICONS[visualMode]}
          label={visualModeLabel}
        />
      </Touchable>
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

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../../components/Touchable';
import type { IconName } from '../../../configs/icons';
import { ORBIT_COLORS, SPACING } from '../../../configs/theme';
import type { SheetName } from '../layout/sheetLayout';
import { PANEL_COLORS } from '../panelColors';
import { useOrbitTargets } from '../useOrbitTargets';
import { FreezeButton } from './FreezeButton';
import { TOOLBAR_TARGET_STYLE, ToolbarItem } from './ToolbarItem';
import { VisualsButton } from './VisualsButton';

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
      <VisualsButton />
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

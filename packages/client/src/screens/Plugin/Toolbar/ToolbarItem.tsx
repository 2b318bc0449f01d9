import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import type { IconName } from '../../../configs/icons';
import { MIN_TOUCH_TARGET, RADII } from '../../../configs/theme';
import { PANEL_COLORS } from '../panelColors';

interface ToolbarItemProps {
  icon: IconName;
  label: string;
  color?: string;
  backgroundColor?: string;
}

/** For the touch target that contains a `ToolbarItem`. */
export const TOOLBAR_TARGET_STYLE = { flex: 1, maxWidth: 96 };

/** The drawn part of a toolbar button. */
export function ToolbarItem({
  icon,
  label,
  color = PANEL_COLORS.label,
  backgroundColor
}: ToolbarItemProps): ReactElement {
  return (
    <View style={[styles.item, { backgroundColor }]}>
      <Icon name={icon} color={color} />
      <AppText
        variant='caption'
        numberOfLines={1}
        style={[styles.label, { color }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.control
  },
  label: { fontSize: 11 }
});

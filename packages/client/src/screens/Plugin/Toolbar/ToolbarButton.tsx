import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import type { IconName } from '../../../configs/icons';
import { RADII } from '../../../configs/theme';
import { PANEL_COLORS } from '../panelColors';

interface ToolbarButtonProps extends Omit<
  TouchableProps,
  'children' | 'style'
> {
  icon: IconName;
  label: string;
  color?: string;
  backgroundColor?: string;
}

export function ToolbarButton({
  icon,
  label,
  color = PANEL_COLORS.label,
  backgroundColor,
  ...touchableProps
}: ToolbarButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, { backgroundColor }]}>
      <Icon name={icon} color={color} />
      <AppText
        variant='caption'
        numberOfLines={1}
        style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    maxWidth: 96,
    alignItems: 'center',
    gap: 2,
    borderRadius: RADII.control
  },
  label: { fontSize: 11 }
});

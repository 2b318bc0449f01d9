import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  description?: string;
  value: boolean;
  /** The track's color while the switch is on. Defaults to the accent. */
  color?: string;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the control, because the system switch is smaller than the minimum touch target. */
export function SwitchRow({
  title,
  description,
  value,
  color,
  onValueChange
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      role='switch'
      aria-checked={value}
      title={title}
      description={description}
      onPress={() => onValueChange(!value)}>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={{ false: colors.border, true: color ?? colors.accent }}
        />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_ROW_HEIGHT, SPACING } from '../configs/theme';
import { AppText } from './AppText';

/** Fits the longest label, so that the controls in a card line up. */
const LABEL_WIDTH = 68;

interface ControlRowProps {
  label: string;
  children: ReactNode;
}

/** A card row whose control fills the width after a short label. The control carries the accessibility label. */
export function ControlRow({ label, children }: ControlRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText aria-hidden style={styles.label}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg
  },
  label: { minWidth: LABEL_WIDTH }
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../configs/theme';
import { AppText } from './AppText';

/** A line of explanation beneath a row of a card. */
export function RowHint({ children }: { children: ReactNode }): ReactElement {
  return (
    <AppText variant='detail' color='secondaryText' style={styles.hint}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm }
});

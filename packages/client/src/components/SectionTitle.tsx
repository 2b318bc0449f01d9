import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../configs/theme';
import { AppText } from './AppText';

/** The small uppercase title above a card, with its margins. */
export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText
      role='heading'
      variant='sectionTitle'
      color='secondaryText'
      style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: {
    marginTop: SPACING.xl,
    marginBottom: SPACING.sm,
    marginHorizontal: SPACING.xs
  }
});

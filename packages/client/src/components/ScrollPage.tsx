import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../configs/theme';
import { layoutStyles } from '../theme/layoutStyles';
import { AppText } from './AppText';

interface ScrollPageProps {
  introduction?: string;
  children: ReactNode;
}

/** The body of a screen that has a navigation bar. */
export function ScrollPage({
  introduction,
  children
}: ScrollPageProps): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={[layoutStyles.readableColumn, styles.content]}>
      {introduction !== undefined && (
        <AppText variant='introduction' style={styles.introduction}>
          {introduction}
        </AppText>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.lg, paddingBottom: SPACING.xl },
  introduction: { marginTop: SPACING.xs, marginHorizontal: SPACING.xs }
});

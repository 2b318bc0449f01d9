import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../configs/theme';
import { useTheme } from '../../theme/ThemeProvider';

interface DialogFrameProps {
  header?: ReactNode;
  buttons?: ReactNode;
  children: ReactNode;
}

/** The dialog's surface. `children` scroll when the view is too short; `header` and `buttons` stay visible. */
export function DialogFrame({
  header,
  buttons,
  children
}: DialogFrameProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors.card, borderColor: colors.border }
      ]}>
      {header}
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps='handled'
        style={styles.content}>
        {children}
      </ScrollView>
      {buttons !== undefined && <View style={styles.buttons}>{buttons}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 340,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    overflow: 'hidden'
  },
  content: { flexGrow: 0 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingTop: 0
  }
});

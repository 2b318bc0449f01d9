import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../configs/theme';
import { useTheme } from '../../theme/ThemeProvider';
import {
  DialogScrollView,
  type DialogScrollViewProps
} from './DialogScrollView';

interface DialogFrameProps extends DialogScrollViewProps {
  header?: ReactNode;
  buttons?: ReactNode;
}

/** The dialog's surface. `children` scroll when the view is too short; `header` and `buttons` stay visible. */
export function DialogFrame({
  header,
  buttons,
  centeredOffset,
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
      <DialogScrollView centeredOffset={centeredOffset}>
        {children}
      </DialogScrollView>
      {buttons !== undefined && <View style={styles.buttons}>{buttons}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexShrink: 1,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    overflow: 'hidden'
  },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingTop: SPACING.sm
  }
});

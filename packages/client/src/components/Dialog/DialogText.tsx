import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../configs/theme';
import { AppText } from '../AppText';
import { DialogTitle } from './DialogTitle';

export interface DialogTextProps {
  title: string;
  message?: string;
  /** Shown beneath `message`. */
  details?: ReactNode;
}

export function DialogText({
  title,
  message,
  details
}: DialogTextProps): ReactElement {
  return (
    <View style={styles.text}>
      <DialogTitle title={title} />
      {message !== undefined && (
        <AppText color='secondaryText'>{message}</AppText>
      )}
      {details}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { gap: SPACING.xs, padding: SPACING.lg, paddingBottom: SPACING.sm }
});

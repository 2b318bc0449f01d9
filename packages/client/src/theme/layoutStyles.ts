import { StyleSheet } from 'react-native';

import { READABLE_WIDTH, SPACING } from '../configs/theme';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** A centered column with side margins, which stops growing on a tablet. */
  readableColumn: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg
  }
});

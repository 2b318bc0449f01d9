import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII } from '../configs/theme';
import { useTheme } from '../theme/ThemeProvider';
import { Separator } from './Separator';

/** A bordered group that draws a separator between its direct children. */
export function Card({
  children,
  style,
  ...viewProps
}: ViewProps): ReactElement {
  const { colors } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors.border },
        style
      ]}>
      {rows.map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: 1, overflow: 'hidden' }
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { OPACITIES, SPACING } from '../../../configs/theme';
import { PANEL_COLORS } from '../panelColors';

interface PageButtonProps {
  isSecondPage: boolean;
  onPress: () => void;
}

/** Switches between the two pages of knobs in a small view. */
export function PageButton({
  isSecondPage,
  onPress
}: PageButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t(isSecondPage ? 'knobs.previousPage' : 'knobs.nextPage')}
      onPress={onPress}
      style={styles.button}>
      <Icon
        name={isSecondPage ? 'chevronLeft' : 'chevronRight'}
        color={PANEL_COLORS.label}
      />
      <View style={styles.indicator}>
        <View style={[styles.dot, isSecondPage && styles.inactiveDot]} />
        <View style={[styles.dot, !isSecondPage && styles.inactiveDot]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  indicator: { flexDirection: 'row', gap: SPACING.xs },
  dot: {
    width: 5,
    height: 5,
    borderRadius: 2.5,
    backgroundColor: PANEL_COLORS.label
  },
  inactiveDot: { opacity: OPACITIES.disabled }
});

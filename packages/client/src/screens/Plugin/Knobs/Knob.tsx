import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useParameterControl } from '../../../audio/useParameterControl';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ValueReadout } from '../../../components/ValueReadout';
import { PALETTES, SPACING } from '../../../configs/theme';
import { convertFrameToStyle, createSquare } from '../layout/frame';
import type { DialLayout, KnobKey } from '../layout/knobLayout';
import { PANEL_COLORS } from '../panelColors';
import { useKnobGesture } from './useKnobGesture';

interface KnobProps {
  parameterKey: KnobKey;
  dial: DialLayout;
  isLocked: boolean;
}

/** The touch target and the text of a knob, which lie over its `Dial`. */
export const Knob = memo(function Knob({
  parameterKey,
  dial,
  isLocked
}: KnobProps): ReactElement {
  const { t } = useTranslation();
  const control = useParameterControl(parameterKey);
  const { gesture, isPressed } = useKnobGesture(control);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: isPressed.get() ? 1 : 0
  }));
  const {
    centerX,
    centerY,
    radius,
    readoutFontSize,
    labelTop,
    labelHeight,
    labelFontSize
  } = dial;
  const faceStyle = convertFrameToStyle(
    createSquare(centerX - radius, centerY - radius, 2 * radius)
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...control.accessibilityProps}
        accessibilityHint={isLocked ? t('knobs.lockedHint') : undefined}
        style={styles.target}>
        <Animated.View
          style={[
            faceStyle,
            styles.highlight,
            { borderRadius: radius },
            pressStyle
          ]}
        />
        <View style={[faceStyle, styles.face]}>
          <ValueReadout
            parameter={control.parameter}
            position={control.position}
            style={[styles.readout, { fontSize: readoutFontSize }]}
          />
        </View>
        <View style={[styles.labelRow, { top: labelTop, height: labelHeight }]}>
          {isLocked && (
            <Icon name='lock' size={11} color={PALETTES.dark.accent} />
          )}
          <AppText
            variant='label'
            numberOfLines={1}
            style={[styles.label, { fontSize: labelFontSize }]}>
            {t(`knobs.labels.${parameterKey}`)}
          </AppText>
        </View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  target: { flex: 1 },
  highlight: { backgroundColor: PANEL_COLORS.highlight },
  face: { justifyContent: 'center', pointerEvents: 'none' },
  readout: { width: '100%', textAlign: 'center' },
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs
  },
  label: { color: PANEL_COLORS.label }
});

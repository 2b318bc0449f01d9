import { PARAMETERS_BY_KEY } from '@braidlight/logic';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  withTiming
} from 'react-native-reanimated';

import { getBaseValue } from '../../../audio/AudioUnitStore';
import { useAudioUnitState } from '../../../audio/useAudioUnitState';
import { useParameterControl } from '../../../audio/useParameterControl';
import { useSlideTiming } from '../../../components/useSlideTiming';
import { RADII } from '../../../configs/theme';
import { PANEL_COLORS } from '../panelColors';
import { FieldCanvas } from './FieldCanvas';
import { FieldLabels } from './FieldLabels';
import { useBraidMotion } from './useBraidMotion';
import { useFieldGesture } from './useFieldGesture';
import { useVisualStyle } from './useVisualStyle';

interface TouchFieldProps {
  sideLength: number;
  /** Shrinks the field toward the middle of its top edge, with no new layout or canvas size. */
  scale: number;
}

export function TouchField({
  sideLength,
  scale
}: TouchFieldProps): ReactElement {
  const sizeControl = useParameterControl('touchX');
  const colorControl = useParameterControl('touchY');
  const { gesture, isPressed } = useFieldGesture(
    sizeControl,
    colorControl,
    sideLength
  );
  const isGrainOff = useAudioUnitState(
    (state) => getBaseValue(state, PARAMETERS_BY_KEY.grainAmount) === 0
  );
  const visualStyle = useVisualStyle();
  const motion = useBraidMotion(visualStyle);
  const timing = useSlideTiming();
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(scale, timing) }]
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View testID='touch-field' style={[styles.field, scaleStyle]}>
        <FieldCanvas
          sideLength={sideLength}
          visualStyle={visualStyle}
          motion={motion}
          isDimmed={isGrainOff}
          isPressed={isPressed}
        />
        {/* VoiceOver adjusts one value per element, so each axis takes half of the field. */}
        <View style={StyleSheet.absoluteFill}>
          <View {...sizeControl.accessibilityProps} style={styles.axis} />
          <View {...colorControl.accessibilityProps} style={styles.axis} />
        </View>
        <FieldLabels
          sideLength={sideLength}
          scale={scale}
          isGrainOff={isGrainOff}
        />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: PANEL_COLORS.fieldSurface,
    transformOrigin: 'top'
  },
  axis: { flex: 1 }
});

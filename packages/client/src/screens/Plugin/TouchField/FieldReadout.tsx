import { formatParameterValue, PARAMETERS_BY_KEY } from '@braidlight/logic';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue
} from 'react-native-reanimated';

import { useLiveValues } from '../../../audio/useLiveValues';
import { AnimatedText } from '../../../components/AnimatedText';
import { convertTouchToPoint } from './fieldGeometry';

const { touchX: SIZE_PARAMETER, touchY: COLOR_PARAMETER } = PARAMETERS_BY_KEY;
/** The top right corner in which the handle would touch the readout, in multiples of the font size. */
const CORNER_WIDTH_EM = 9;
const CORNER_HEIGHT_EM = 2.8;
/** With the handle in that corner, the braid stays above this fraction of the field's height. */
const DISPLACED_TOP_RATIO = 0.55;

interface FieldReadoutProps {
  sideLength: number;
  fontSize: number;
}

/** Both values of the field, in its top right corner. They move down while the handle is there. */
export function FieldReadout({
  sideLength,
  fontSize
}: FieldReadoutProps): ReactElement {
  const { touchX, touchY } = useLiveValues().basePositions;
  const text = useDerivedValue(() => {
    const sizeText = formatParameterValue(SIZE_PARAMETER, touchX.get());
    return `${sizeText} · ${formatParameterValue(COLOR_PARAMETER, touchY.get())}`;
  });
  const displacementStyle = useAnimatedStyle(() => {
    const { x, y } = convertTouchToPoint(
      touchX.get(),
      touchY.get(),
      sideLength
    );
    const isCovered =
      sideLength - x < CORNER_WIDTH_EM * fontSize &&
      y < CORNER_HEIGHT_EM * fontSize;
    return {
      transform: [
        { translateY: isCovered ? DISPLACED_TOP_RATIO * sideLength : 0 }
      ]
    };
  });

  return (
    <Animated.View style={[styles.container, displacementStyle]}>
      <AnimatedText
        testID='readout-field'
        text={text}
        style={[styles.text, { fontSize }]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  text: { width: '100%', textAlign: 'right' }
});

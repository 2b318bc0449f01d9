import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue
} from 'react-native-reanimated';

import type { ValueControl } from '../audio/useParameterControl';
import { MIN_TOUCH_TARGET } from '../configs/theme';
import { useTheme } from '../theme/ThemeProvider';

const THUMB_SIZE = 22;
const PRESSED_THUMB_SCALE = 1.2;
const TRACK_HEIGHT = 4;
/** In points. The axis that crosses its threshold first decides between a drag and a scroll. */
const DRAG_THRESHOLD = 4;
const SCROLL_THRESHOLD = 8;

export interface SliderProps {
  control: ValueControl;
  /** Of the filled track. Defaults to the accent. */
  color?: string;
  testID?: string;
}

/** A horizontal drag moves the value from where it is, a tap sets it, and a vertical drag scrolls. */
export function Slider({
  control,
  color,
  testID = `slider-${control.parameter.key}`
}: SliderProps): ReactElement {
  const { colors } = useTheme();
  const { position, beginDrag, updateDrag, endDrag } = control;
  const [width, setWidth] = useState(0);
  const trackWidth = Math.max(width - THUMB_SIZE, 1);
  const startPosition = useSharedValue(0);
  const isPressed = useSharedValue(false);

  const dragGesture = usePanGesture({
    testID,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-SCROLL_THRESHOLD, SCROLL_THRESHOLD],
    onBegin: () => isPressed.set(true),
    onActivate: () => {
      startPosition.set(position.get());
      beginDrag();
    },
    onUpdate: ({ translationX }) =>
      updateDrag(startPosition.get() + translationX / trackWidth),
    onFinalize: () => {
      isPressed.set(false);
      endDrag();
    }
  });
  const tapGesture = useTapGesture({
    testID: `${testID}-tap`,
    maxDistance: SCROLL_THRESHOLD,
    onActivate: ({ x }) => {
      beginDrag();
      updateDrag((x - THUMB_SIZE / 2) / trackWidth);
      endDrag();
    }
  });
  const gesture = useCompetingGestures(dragGesture, tapGesture);

  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (position.get() - 1) * trackWidth }]
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: position.get() * trackWidth },
      { scale: isPressed.get() ? PRESSED_THUMB_SCALE : 1 }
    ]
  }));

  return (
    <GestureDetector gesture={gesture} touchAction='pan-y'>
      <View
        {...control.accessibilityProps}
        testID={testID}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.target}>
        <View style={[styles.track, { backgroundColor: colors.border }]}>
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              { backgroundColor: color ?? colors.accent },
              fillStyle
            ]}
          />
        </View>
        <Animated.View
          style={[styles.thumb, { backgroundColor: colors.text }, thumbStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, height: MIN_TOUCH_TARGET, justifyContent: 'center' },
  track: {
    height: TRACK_HEIGHT,
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: TRACK_HEIGHT / 2,
    overflow: 'hidden'
  },
  thumb: {
    position: 'absolute',
    left: 0,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2
  }
});

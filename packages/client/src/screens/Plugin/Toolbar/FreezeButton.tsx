import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useIsParameterOn } from '../../../audio/useAudioUnitState';
import { useEditParameters } from '../../../audio/useEditParameters';
import { OPACITIES, PALETTES } from '../../../configs/theme';
import { TOOLBAR_TARGET_STYLE, ToolbarItem } from './ToolbarItem';

/** A performer can hold the button for several bars and release it on the beat. */
const MAX_PRESS_DURATION_MS = 60_000;

/**
 * Uses Gesture Handler, because Freeze is played while other fingers are down. A `Pressable` is
 * cancelled when a drag starts anywhere in its view, and only one in all views can be pressed at a time.
 */
export function FreezeButton(): ReactElement {
  const { t } = useTranslation();
  const editParameters = useEditParameters();
  const isFrozen = useIsParameterOn('freezeEnabled');
  const isPressed = useSharedValue(false);
  const label = t('parameters.freezeEnabled');

  function toggleFreeze(): void {
    editParameters({ freezeEnabled: isFrozen ? 0 : 1 });
  }

  const tapGesture = useTapGesture({
    testID: 'freeze',
    maxDuration: MAX_PRESS_DURATION_MS,
    onBegin: () => isPressed.set(true),
    onActivate: () => scheduleOnRN(toggleFreeze),
    onFinalize: () => isPressed.set(false)
  });
  const pressStyle = useAnimatedStyle(() => ({
    opacity: isPressed.get() ? OPACITIES.pressed : 1
  }));

  return (
    <GestureDetector gesture={tapGesture}>
      <Animated.View
        accessible
        role='switch'
        aria-label={label}
        aria-checked={isFrozen}
        onAccessibilityTap={toggleFreeze}
        style={[TOOLBAR_TARGET_STYLE, pressStyle]}>
        <ToolbarItem
          icon='snowflake'
          label={label}
          color={isFrozen ? PALETTES.dark.onAccent : undefined}
          backgroundColor={isFrozen ? PALETTES.dark.accent : undefined}
        />
      </Animated.View>
    </GestureDetector>
  );
}

import { Circle, Group, Line } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { PALETTES } from '../../../configs/theme';
import { PANEL_COLORS } from '../panelColors';
import { getHandleRadius, type Point } from './fieldGeometry';

interface FieldHandleProps {
  center: DerivedValue<Point>;
  isPressed: DerivedValue<boolean>;
  sideLength: number;
}

/** Marks the base position. Its crosshair and its halo show beyond the finger that covers it. */
export function FieldHandle({
  center,
  isPressed,
  sideLength
}: FieldHandleProps): ReactElement {
  const radius = getHandleRadius(sideLength);
  const transform = useDerivedValue(() => [
    { translateX: center.get().x },
    { translateY: center.get().y }
  ]);
  const crosshairOpacity = useDerivedValue(() =>
    isPressed.get() ? 0.3 : 0.08
  );
  const haloOpacity = useDerivedValue(() => (isPressed.get() ? 0.14 : 0));

  return (
    <Group transform={transform} color={PALETTES.dark.text}>
      <Group opacity={crosshairOpacity} strokeWidth={1}>
        <Line p1={{ x: -sideLength, y: 0 }} p2={{ x: sideLength, y: 0 }} />
        <Line p1={{ x: 0, y: -sideLength }} p2={{ x: 0, y: sideLength }} />
      </Group>
      <Circle cx={0} cy={0} r={2.8 * radius} opacity={haloOpacity} />
      <Circle cx={0} cy={0} r={radius + 2.5} color={PANEL_COLORS.surface} />
      <Circle cx={0} cy={0} r={radius} style='stroke' strokeWidth={2} />
      <Circle cx={0} cy={0} r={0.22 * radius} />
    </Group>
  );
}
